import { formatRank } from './competitionLabels';
import { createNumberFormatter } from './numberFormatter';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [10, '10th'],
  [11, '11th'],
  [21, '21st'],
  [113, '113th'],
  [1023, '1,023rd'],
])('formats rank %i as %s', (rank, expected) => {
  expect(formatRank(rank, createNumberFormatter('en-US', 'lb', 'in'))).toBe(expected);
});
