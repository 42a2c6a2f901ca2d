import { buildMilestone, buildPlant, buildPumpkin } from '@dev/testing/builders';

import { buildTimeline, suggestNextType } from './timeline';

const plant = buildPlant({ sowDate: '2026-04-14' });
const bertha = buildPumpkin({ pollinationDate: '2026-06-24' });
const tiny = buildPumpkin({ pollinationDate: '2026-07-06' });

function listEvents(source, pumpkinId?) {
  const events = buildTimeline({ plant, pumpkins: [], milestones: [], ...source }, pumpkinId);
  return events.map(({ date, type }) => `${date} ${type}`);
}

it('merges the sow, transplant, pollination and weigh dates with the milestones, oldest first', () => {
  const events = listEvents({
    plant: { ...plant, transplantDate: '2026-05-02' },
    pumpkins: [{ ...bertha, status: 'weighed', weighOffDate: '2026-10-03' }],
    milestones: [buildMilestone({ type: 'germinated', date: '2026-04-18' })],
  });

  expect(events).toEqual([
    '2026-04-14 sown',
    '2026-04-18 germinated',
    '2026-05-02 transplanted',
    '2026-06-24 pollinated',
    '2026-10-03 weighed',
  ]);
});

it('replaces a derived date by a milestone of its type', () => {
  expect(listEvents({ milestones: [buildMilestone({ type: 'sown', date: '2026-04-15' })] })).toEqual([
    '2026-04-15 sown',
  ]);
});

it("keeps one pumpkin's pollination date when another has a milestone for its own", () => {
  const milestones = [buildMilestone({ type: 'pollinated', date: '2026-06-25', pumpkinId: bertha.id })];

  expect(listEvents({ pumpkins: [bertha, tiny], milestones })).toEqual([
    '2026-04-14 sown',
    '2026-06-25 pollinated',
    '2026-07-06 pollinated',
  ]);
});

it('shows a pollination that was recorded before its pumpkin existed once', () => {
  const milestones = [buildMilestone({ type: 'pollinated', date: '2026-07-06', pumpkinId: null })];

  expect(listEvents({ pumpkins: [bertha, tiny], milestones })).toEqual([
    '2026-04-14 sown',
    '2026-06-24 pollinated',
    '2026-07-06 pollinated',
  ]);
});

it("gives a pumpkin its plant's events without those of other pumpkins", () => {
  expect(listEvents({ pumpkins: [bertha, tiny] }, tiny.id)).toEqual(['2026-04-14 sown', '2026-07-06 pollinated']);
});

it('orders the events of one day by stage', () => {
  const milestones = ['weighed', 'picked'].map((type) => buildMilestone({ type, date: '2026-10-03' }));

  expect(listEvents({ milestones })).toEqual(['2026-04-14 sown', '2026-10-03 picked', '2026-10-03 weighed']);
});

it.each([
  [[], 'sown'],
  [['sown', 'pollinated', 'custom'], 'set'],
  [['weighed'], 'custom'],
])('suggests the stage after %p, which is %p', (types, expected) => {
  expect(suggestNextType(types.map((type) => buildMilestone({ type })))).toBe(expected);
});
