import { requestSearchedChoice } from '@/components/sheets/requestSearchedChoice';
import { filterByWords } from '@/lib/domain/textSearch';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';
import type { ComparablePumpkin } from '@/lib/repositories/comparablePumpkins';

/** Resolves with a pumpkin's id, or with undefined when the grower dismisses the sheet. */
export function requestComparedPumpkin(
  pumpkins: ComparablePumpkin[],
  { formatScaleWeight, weightUnit }: Formatter,
): Promise<string | undefined> {
  const options = pumpkins.map(({ id, label, scaleWeightLb, seasonYear, plantName, seedLabel }) => ({
    value: id,
    label: joinDetails([label, scaleWeightLb !== null && `${formatScaleWeight(scaleWeightLb)} ${weightUnit}`]),
    description: joinDetails([String(seasonYear), plantName, seedLabel]),
  }));
  return requestSearchedChoice('Compare with', {
    searchLabel: 'Name, year, plant or seed',
    searchOptions: (searchText) =>
      filterByWords(options, searchText, ({ label, description }) => `${label} ${description}`),
  });
}
