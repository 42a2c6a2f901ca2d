import { formatCross } from './cross';
import { getResultSeasonYear } from './leaderboard';
import { parseGroupedNumber, roundToDigits } from './numbers';
import type { Plant, Pumpkin, ResultType, Seed } from './records';
import { filterByWords } from './textSearch';
import { getResultType } from './weighOff';

/** What growers write after the weight of a result that is not official. */
const RESULT_MARKS: Record<ResultType, string> = { official: '', exhibition: 'EXH', damaged: 'DMG', unofficial: 'UOW' };

/** A label starts with the weight of the pumpkin that the seed came from. Returns 0 if this one does not. */
function getLabelWeight({ label }: Seed): number {
  return parseGroupedNumber(/^[\d.,]+/.exec(label)?.[0] ?? '') ?? 0;
}

/** Orders the seeds of the heaviest pumpkins first, and the others by label. */
export function sortSeeds(seeds: Seed[]): Seed[] {
  return seeds
    .map((seed) => ({ seed, weight: getLabelWeight(seed) }))
    .sort((first, second) => second.weight - first.weight || first.seed.label.localeCompare(second.seed.label))
    .map(({ seed }) => seed);
}

export function searchSeeds(seeds: Seed[], searchText: string): Seed[] {
  return filterByWords(seeds, searchText, ({ label, source, year, notes }) => [label, source, year, notes].join(' '));
}

export function sumSeedQuantities(seeds: Seed[]): number {
  return seeds.reduce((sum, { quantity }) => sum + quantity, 0);
}

/** Names the seeds of a weighed pumpkin as growers do, "1050 Maple Hill 2027", with its cross in the notes. */
export function describeHarvestedSeed(
  pumpkin: Pumpkin,
  plant: Plant,
  displayName: string,
): Pick<Seed, 'label' | 'source' | 'year' | 'notes'> {
  const year = getResultSeasonYear(pumpkin, plant);
  const weightLb = pumpkin.actualWeightLb && roundToDigits(pumpkin.actualWeightLb, 1);
  const labelParts = [weightLb, RESULT_MARKS[getResultType(pumpkin)], displayName, year];
  const cross = formatCross(plant.seedLabel, pumpkin.pollinatorLabel);
  return {
    label: labelParts.filter(Boolean).join(' '),
    source: `Saved from ${pumpkin.label}`,
    year,
    notes: cross === null ? '' : `Cross: ${cross}`,
  };
}
