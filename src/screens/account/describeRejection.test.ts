import { describeRejection } from './describeRejection';

it.each([
  ['ccIn: Too big: expected number to be <=400', 'Check the circumference.'],
  ['seasonYear: Too small: expected number to be >=1900', 'Check the season year.'],
  ['tags.3: Too big: expected string to have <=30 characters', 'Check the tags.'],
  ['The account has reached its limit of 500,000 records.', 'The account has reached its limit of 500,000 records.'],
])('describes "%s" as "%s"', (serverMessage, expectedText) => {
  expect(describeRejection(serverMessage)).toBe(expectedText);
});
