import type { LiveRecord } from '../../src/features/sync/recordSchemas';
import { buildJournalEntry, buildPhoto, type RecordOf } from '../recordBuilders';
import { BERTHA_ID, CREEK_BED_ID, getDemoId, GUS_ID, HOOP_HOUSE_ID, NORTH_PLOT_ID, shiftDate } from './demoValues';
import type { PatchScene } from './patchScene';

interface DemoPhoto {
  id: string;
  pumpkinId: string | null;
  tags: string[];
  scene: PatchScene;
}

type EntryTemplate = Partial<RecordOf<'journalEntry'>> & { daysAgo: number; text: string; photo?: DemoPhoto };

const ENTRIES: EntryTemplate[] = [
  {
    daysAgo: 98,
    plantId: NORTH_PLOT_ID,
    text: 'Transplanted with a cup of mycorrhizae in the hole. Wind fence is up.',
  },
  {
    daysAgo: 70,
    text: 'Soil test is back: potassium a little low, everything else in range. Adding potash to the feed.',
  },
  {
    daysAgo: 36,
    plantId: NORTH_PLOT_ID,
    text: 'Bertha is the keeper. Slid sand and mill fabric under her and culled the other two.',
    photo: {
      id: getDemoId('Bertha day 12'),
      pumpkinId: BERTHA_ID,
      tags: ['fruit set'],
      scene: { light: 'morning', pumpkin: { scale: 0.4, skin: 'yellow' } },
    },
  },
  {
    daysAgo: 18,
    plantId: NORTH_PLOT_ID,
    text: 'Day 30 and nearly 30 lb a day. Cut the roots either side of the stem to give the vine some slack.',
    photo: {
      id: getDemoId('Bertha day 30'),
      pumpkinId: BERTHA_ID,
      tags: ['progress'],
      scene: { light: 'noon', pumpkin: { scale: 0.75, skin: 'cream' } },
    },
  },
  {
    daysAgo: 12,
    plantId: CREEK_BED_ID,
    text: 'A few white spots on the oldest leaves near the stump. Took those leaves off and started a weekly spray.',
  },
  { daysAgo: 8, text: 'An inch and a half of rain overnight. Checked both stems and blossom ends: dry, no splits.' },
  {
    daysAgo: 5,
    plantId: HOOP_HOUSE_ID,
    text: 'Thick stem and big seed leaves. Lights lowered to keep it stocky.',
    photo: {
      id: getDemoId('Seedling'),
      pumpkinId: null,
      tags: ['seedling'],
      scene: { light: 'morning', pumpkin: null },
    },
  },
  {
    daysAgo: 2,
    plantId: CREEK_BED_ID,
    text: 'Gus is growing tall and round. Put a fan on the stem.',
    photo: {
      id: getDemoId('Gus day 35'),
      pumpkinId: GUS_ID,
      tags: ['progress'],
      scene: { light: 'evening', pumpkin: { scale: 0.78, skin: 'cream' } },
    },
  },
  {
    daysAgo: 1,
    plantId: NORTH_PLOT_ID,
    text: 'Bertha taped over 900 lb, and the ribs are starting to colour up. Blanket on at night from now on.',
    photo: {
      id: getDemoId('Bertha day 47'),
      pumpkinId: BERTHA_ID,
      tags: ['progress', '900 lb'],
      scene: { light: 'noon', pumpkin: { scale: 1.08, skin: 'orange' } },
    },
  },
];

export const DEMO_PHOTOS: DemoPhoto[] = ENTRIES.flatMap((entry) => entry.photo ?? []);

export function buildJournal(today: string): LiveRecord[] {
  return ENTRIES.flatMap(({ daysAgo, photo, ...fields }): LiveRecord[] => {
    const entry = buildJournalEntry({ id: getDemoId(fields.text), date: shiftDate(today, -daysAgo), ...fields });
    if (!photo) return [entry];
    const { id, pumpkinId, tags } = photo;
    return [
      { ...entry, photoIds: [id] },
      buildPhoto({ id, remoteKey: id, takenAt: `${entry.date}T10:30:00`, plantId: entry.plantId, pumpkinId, tags }),
    ];
  });
}
