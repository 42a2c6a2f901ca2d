import { addEstimate, type EstimatedMeasurement } from '@/lib/domain/estimate';
import { listDailyGains } from '@/lib/domain/growth';
import { convertFromInches } from '@/lib/domain/length';
import { roundToDigits } from '@/lib/domain/numbers';
import { countDaysAfterPollination } from '@/lib/domain/pumpkinSummary';
import type { Measurement, Plant, Pumpkin } from '@/lib/domain/records';

import { groupByKey, sortByDate } from './collections';
import { defineColumn, defineTextColumn, type ExportColumn } from './csvWriter';
import { defineWeightColumn, type ExportContext } from './exportContext';

/** Keeps sixteenths of an inch exact. */
const LENGTH_FRACTION_DIGITS = 4;

interface MeasurementLine {
  measurement: EstimatedMeasurement;
  pumpkin: Pumpkin | undefined;
  plant: Plant | undefined;
  dailyGainLb: number | null;
}

/** Returns the measurements pumpkin by pumpkin, in date order. */
export function listMeasurementLines(measurements: Measurement[], context: ExportContext): MeasurementLine[] {
  const measurementsByPumpkinId = groupByKey(sortByDate(measurements), ({ pumpkinId }) => pumpkinId);
  return [...measurementsByPumpkinId].flatMap(([pumpkinId, series]) => {
    const pumpkin = context.findPumpkin(pumpkinId);
    const plant = context.findPlant(pumpkin?.plantId);
    const estimates = series.map((measurement) => addEstimate(measurement, context.formulaId));
    const gainsByDate = new Map(listDailyGains(estimates).map(({ date, gainLb }) => [date, gainLb]));
    return estimates.map((measurement) => {
      return { measurement, pumpkin, plant, dailyGainLb: gainsByDate.get(measurement.date) ?? null };
    });
  });
}

/** parseMeasurementCsv reads these headers back. */
export function listMeasurementColumns(context: ExportContext): ExportColumn<MeasurementLine>[] {
  function defineLengthColumn(name: string, field: 'ccIn' | 'ssIn' | 'stIn' | 'ottIn'): ExportColumn<MeasurementLine> {
    return defineColumn(`${name} (${context.lengthUnit})`, ({ measurement }) =>
      roundToDigits(convertFromInches(measurement[field], context.lengthUnit), LENGTH_FRACTION_DIGITS),
    );
  }

  return [
    defineColumn('Date', ({ measurement }) => measurement.date),
    defineTextColumn('Pumpkin', ({ pumpkin }) => pumpkin?.label),
    defineColumn(
      'Days after pollination',
      ({ measurement, pumpkin }) => pumpkin && countDaysAfterPollination(pumpkin, measurement.date),
    ),
    defineLengthColumn('CC', 'ccIn'),
    defineLengthColumn('SS', 'ssIn'),
    defineLengthColumn('ST', 'stIn'),
    defineLengthColumn('OTT', 'ottIn'),
    defineWeightColumn('Estimated weight', context, ({ measurement }) => measurement.estWeightLb),
    defineWeightColumn('Daily gain', context, ({ dailyGainLb }) => dailyGainLb),
    defineColumn('Source', ({ measurement }) => measurement.source),
    defineColumn('Confidence', ({ measurement }) => measurement.confidence),
    defineTextColumn('Plant', ({ plant }) => plant?.name),
    defineColumn('Season', ({ plant }) => plant?.seasonYear),
    defineColumn('Pollination date', ({ pumpkin }) => pumpkin?.pollinationDate),
    defineColumn('Pumpkin ID', ({ measurement }) => measurement.pumpkinId),
    defineColumn('Photo IDs', ({ measurement }) => measurement.photoIds.join(' ')),
    defineColumn('Measurement ID', ({ measurement }) => measurement.id),
  ];
}
