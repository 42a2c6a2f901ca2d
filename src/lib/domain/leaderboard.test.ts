import { buildPumpkin } from '@dev/testing/builders';

import { findPublishedEntry } from './leaderboard';

const pumpkin = buildPumpkin({ status: 'weighed', actualWeightLb: 1050, resultType: 'official' });
const entry = { pumpkinId: pumpkin.id, weightLb: 1050, resultType: 'official' };

it.each([{}, { label: 'Renamed' }, { resultType: null }])('keeps the entry of a pumpkin changed by %j', (changes) => {
  expect(findPublishedEntry([entry], { ...pumpkin, ...changes })).toBe(entry);
});

it.each([{ actualWeightLb: 1050.5 }, { status: 'lost' }, { resultType: 'damaged' }, { id: 'another' }])(
  'finds no entry for a pumpkin changed by %j',
  (changes) => {
    expect(findPublishedEntry([entry], { ...pumpkin, ...changes })).toBeNull();
  },
);
