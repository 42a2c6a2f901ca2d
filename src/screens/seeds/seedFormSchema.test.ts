import { seedFormSchema } from './seedFormSchema';

const values = { label: '1885 Werner', quantity: '2', year: '', source: '', notes: '' };

it.each(['1,624.8 Example 2024', '980,6 Muster 23*', '763 UOW Sample'])('keeps the label "%s" as typed', (label) => {
  expect(seedFormSchema.parse({ ...values, label }).label).toBe(label);
});

it.each([
  [{ year: '' }, { year: null }],
  [{ year: ' 2024 ' }, { year: 2024 }],
  [{ quantity: '0' }, { quantity: 0 }],
  [{ quantity: '1,200' }, { quantity: 1200 }],
])('reads %j as %j', (changes, expected) => {
  expect(seedFormSchema.parse({ ...values, ...changes })).toMatchObject(expected);
});

it.each([
  [{ year: '24' }, 'Enter a year with four digits.'],
  [{ year: 'old' }, 'Enter a year with four digits.'],
  [{ quantity: '' }, 'Enter a count from 0 to 99999.'],
  [{ quantity: '-1' }, 'Enter a count from 0 to 99999.'],
  [{ quantity: '2.5' }, 'Enter a count from 0 to 99999.'],
  [{ quantity: '100000' }, 'Enter a count from 0 to 99999.'],
])('rejects %j', (changes, expected) => {
  expect(seedFormSchema.safeParse({ ...values, ...changes }).error.issues[0].message).toBe(expected);
});
