import type { LiveRecord } from '../../src/features/sync/recordSchemas';
import { buildSettings } from '../recordBuilders';
import { buildCareTasks } from './careTasks';
import { buildCurrentSeason } from './currentSeason';
import { formatDate } from './demoValues';
import { buildEarlierSeason } from './earlierSeason';
import { buildJournal } from './journal';
import { buildExpenses, buildSeeds } from './supplies';

/** Builds a season in progress at `now`, in that calendar year, and a finished season in the year before. */
export function buildDemoGarden(now: Date, displayName: string): LiveRecord[] {
  const today = formatDate(now);
  const seasonYear = now.getFullYear();
  const records = [
    ...buildEarlierSeason(seasonYear - 1),
    ...buildCurrentSeason(today, seasonYear),
    ...buildCareTasks(today),
    ...buildJournal(today),
    ...buildSeeds(seasonYear),
    ...buildExpenses(today, seasonYear),
    buildSettings({ displayName }),
  ];

  // Distinct timestamps keep lists that sort by createdAt in the order above.
  return records.map((record, index) => {
    const timestamp = new Date(now.getTime() - records.length + index).toISOString();
    return { ...record, createdAt: timestamp, updatedAt: timestamp };
  });
}
