import { expect, it } from 'vitest';
import metadata from '../../../../models/leafClassifier.json' with { type: 'json' };
import { CATALOGUE } from '.';
import { scoreSymptoms } from '../symptoms/scoreSymptoms';

const ids = CATALOGUE.map(({ id }) => id);
const advisesRemoval = (action) => /(remove|pull|destroy) the plant/i.test(action);

it('has a distinct id for each of its 29 entries', () => {
  expect([ids.length, new Set(ids).size]).toEqual([29, 29]);
});

it('has an entry for every cucurbit label of the classifier', () => {
  expect(metadata.labels.filter((label) => !ids.includes(label))).toEqual(['not_leaf', 'other_leaf']);
});

it('gives every entry two to four actions', () => {
  expect(CATALOGUE.filter(({ actions }) => actions.length < 2 || actions.length > 4)).toEqual([]);
});

it.each(CATALOGUE.filter(({ actions }) => actions.some(advisesRemoval)))(
  'advises removal for $id only after a confirming check',
  ({ actions }) => {
    expect(actions[0]).toMatch(/confirm/i);
    expect(actions.find(advisesRemoval)).toMatch(/If .*confirm/);
  },
);

it.each(CATALOGUE.filter(({ id }) => id !== 'healthy'))('matches $id from its own signs', ({ id, signs }) => {
  const scores = scoreSymptoms(signs);

  expect(scores.get(id)).toBe(Math.max(...scores.values()));
});
