import { createNumberFormatter } from '@/lib/format/numberFormatter';

import { createReferenceLengthSchema } from './referenceLength';

function parseText(text, lengthUnit) {
  return createReferenceLengthSchema(createNumberFormatter('en-US', 'lb', lengthUnit)).safeParse(text);
}

it.each([
  ['36', 'in', 36],
  ['47 1/2', 'in', 47.5],
  ['91,44', 'cm', 36],
])('reads "%s" %s as %d in', (text, lengthUnit, expectedIn) => {
  expect(parseText(text, lengthUnit).data).toBe(expectedIn);
});

it.each([
  ['', 'in', 'Choose a stick above, or enter its length as a number.'],
  ['3 ft', 'in', 'Choose a stick above, or enter its length as a number.'],
  ['401', 'in', 'Enter 1 to 400 in.'],
  ['1', 'cm', 'Enter 3 to 1,016 cm.'],
])('rejects "%s" %s', (text, lengthUnit, expectedMessage) => {
  expect(parseText(text, lengthUnit).error.issues[0].message).toBe(expectedMessage);
});
