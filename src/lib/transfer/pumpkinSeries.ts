import type { MeasurementRow } from '@/lib/domain/csv/types';
import { addDaysToDate, getYear } from '@/lib/domain/dates';
import type { LocalDate } from '@/lib/domain/records';

import { sortByDate } from './collections';

/** No pumpkin is taped for longer, so a later row under the same name is next season's pumpkin. */
const MAX_SERIES_DAY_COUNT = 200;

/** The rows of one pumpkin in an imported file. */
export interface PumpkinSeries extends Pick<
  MeasurementRow,
  'pumpkinId' | 'pumpkinLabel' | 'plantName' | 'pollinationDate'
> {
  key: string;
  seasonYear: number;
  firstDate: LocalDate;
  /** In date order, and never empty. */
  rows: MeasurementRow[];
}

/** A "Year" column far from the row's date holds something else, such as the seed's year. */
function getSeasonYear({ seasonYear, pollinationDate, date }: MeasurementRow): number {
  const dateYear = getYear(pollinationDate ?? date);
  return seasonYear !== null && Math.abs(seasonYear - dateYear) <= 1 ? seasonYear : dateYear;
}

/** Returns the pumpkins in the order of their first measurement. */
export function listPumpkinSeries(rows: MeasurementRow[]): PumpkinSeries[] {
  const seriesList: PumpkinSeries[] = [];
  const latestByPumpkinKey = new Map<string, { series: PumpkinSeries; endDate: LocalDate }>();

  for (const row of sortByDate(rows)) {
    const { pumpkinKey, pumpkinId, pumpkinLabel, plantName, pollinationDate, date } = row;
    const latest = latestByPumpkinKey.get(pumpkinKey);
    if (latest && (pumpkinId !== null || date <= latest.endDate)) {
      latest.series.rows.push(row);
      continue;
    }
    const series = {
      key: pumpkinKey + date,
      pumpkinId,
      pumpkinLabel,
      plantName,
      pollinationDate,
      seasonYear: getSeasonYear(row),
      firstDate: date,
      rows: [row],
    };
    seriesList.push(series);
    latestByPumpkinKey.set(pumpkinKey, { series, endDate: addDaysToDate(date, MAX_SERIES_DAY_COUNT) });
  }
  return seriesList;
}
