import { toggleSymptom } from './symptomText';

it.each([
  ['', 'Wilting.'],
  ['Webbing.', 'Webbing. Wilting.'],
  ['no white powder ', 'no white powder. Wilting.'],
])('adds a symptom to "%s" as a sentence of its own', (text, expectedText) => {
  expect(toggleSymptom(text, 'Wilting')).toBe(expectedText);
});

it.each([
  ['Wilting.', ''],
  ['Since Monday. Wilting. Webbing.', 'Since Monday. Webbing.'],
])('removes a symptom from "%s"', (text, expectedText) => {
  expect(toggleSymptom(text, 'Wilting')).toBe(expectedText);
});
