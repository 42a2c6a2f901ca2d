import { estimateWeightLb } from '@common/weightFormula';

import { forecastWeight, TYPICAL_CURVE, type GrowthCurve, type GrowthSample } from '@/lib/domain/forecast';

import { readDataFile } from './support/dataFiles';
import { calculateMedian, formatPercent } from './support/statistics';

/** The first day for which the fixed-curve calculator's error is known. */
const BASELINE_START_DAY = 35;

interface GrowthRow {
  series_id: string;
  dap: number;
  ott_in: number | null;
  circumference_in: number | null;
  est_weight_lb: number | null;
}

interface Series {
  seriesId: string;
  /** In day order. */
  samples: GrowthSample[];
}

interface Prediction {
  seriesId: string;
  fromDay: number;
  toDay: number;
  actualLb: number;
  forecastLb: number;
  range: string;
  isInRange: boolean;
  error: number;
}

function listSamples(rows: GrowthRow[], getWeightLb: (row: GrowthRow) => number | null): GrowthSample[] {
  return rows.flatMap((row) => {
    const weightLb = getWeightLb(row);
    return weightLb === null ? [] : [{ daysAfterPollination: row.dap, weightLb }];
  });
}

/** Growers' charts differ from ours, so a series takes all of its weights from one source: the one with more rows. */
function listWeightSamples(rows: GrowthRow[]): GrowthSample[] {
  const statedSamples = listSamples(rows, (row) => row.est_weight_lb);
  const ottSamples = listSamples(rows, (row) => row.ott_in && estimateWeightLb(row.ott_in));
  return ottSamples.length > statedSamples.length ? ottSamples : statedSamples;
}

/** Assumes that the pumpkin keeps the ratio of OTT to circumference of the first row that has both. */
function listCircumferenceSamples(rows: GrowthRow[]): GrowthSample[] {
  const [ottRatio] = rows.flatMap((row) =>
    row.ott_in && row.circumference_in ? row.ott_in / row.circumference_in : [],
  );
  if (ottRatio === undefined) return [];
  return listSamples(rows, (row) => row.circumference_in && estimateWeightLb(row.circumference_in * ottRatio));
}

function groupSeries(rows: GrowthRow[], convertRows: (seriesRows: GrowthRow[]) => GrowthSample[]): Series[] {
  const seriesIds = [...new Set(rows.map((row) => row.series_id))];
  return seriesIds.map((seriesId) => ({
    seriesId,
    samples: convertRows(rows.filter((row) => row.series_id === seriesId)),
  }));
}

/** From each sample, forecasts every later one with only the last maxSampleCount samples known by then. */
function backtestSeries({ seriesId, samples }: Series, curve: GrowthCurve, maxSampleCount = Infinity): Prediction[] {
  return samples.flatMap((origin, index) =>
    samples.slice(index + 1).flatMap(({ daysAfterPollination: toDay, weightLb: actualLb }) => {
      const forecast = forecastWeight(samples.slice(0, index + 1).slice(-maxSampleCount), toDay, curve);
      if (!forecast) return [];
      const { weightLb, lowerBoundLb, upperBoundLb } = forecast;
      return {
        seriesId,
        fromDay: origin.daysAfterPollination,
        toDay,
        actualLb,
        forecastLb: Math.round(weightLb),
        range: `${Math.round(lowerBoundLb)} to ${Math.round(upperBoundLb)}`,
        isInRange: actualLb >= lowerBoundLb && actualLb <= upperBoundLb,
        error: weightLb / actualLb - 1,
      };
    }),
  );
}

/** Returns the curve with the least squared relative error, by a grid search over whole days. */
function fitCurve(trainingSeries: Series[]): GrowthCurve {
  const candidates: { curve: GrowthCurve; loss: number }[] = [];
  for (let peakGainDay = 20; peakGainDay <= 45; peakGainDay += 1) {
    for (let decayDayCount = 10; decayDayCount <= 30; decayDayCount += 1) {
      const curve = { peakGainDay, decayDayCount };
      const predictions = trainingSeries.flatMap((series) => backtestSeries(series, curve));
      candidates.push({ curve, loss: predictions.reduce((sum, { error }) => sum + error ** 2, 0) });
    }
  }
  return candidates.reduce((best, candidate) => (candidate.loss < best.loss ? candidate : best)).curve;
}

function summarizePredictions(predictions: Prediction[]): object {
  const absoluteErrors = predictions.map(({ error }) => Math.abs(error));
  return {
    seriesCount: new Set(predictions.map(({ seriesId }) => seriesId)).size,
    forecastCount: predictions.length,
    inRangeCount: predictions.filter(({ isInRange }) => isInRange).length,
    ...(predictions.length > 0 && {
      medianError: formatPercent(calculateMedian(absoluteErrors)),
      maxError: formatPercent(Math.max(...absoluteErrors)),
    }),
  };
}

function printSummary(title: string, predictions: Prediction[]): void {
  const laterPredictions = predictions.filter(({ fromDay }) => fromDay >= BASELINE_START_DAY);
  console.log(title);
  console.table({
    all: summarizePredictions(predictions),
    [`from day ${BASELINE_START_DAY}`]: summarizePredictions(laterPredictions),
  });
}

const growthRows = readDataFile<GrowthRow>('growth-series.csv').sort((first, second) => first.dap - second.dap);
const weightSeries = groupSeries(growthRows, listWeightSamples);
const shippedPredictions = weightSeries.flatMap((series) => backtestSeries(series, TYPICAL_CURVE));

console.table(shippedPredictions.map((prediction) => ({ ...prediction, error: formatPercent(prediction.error) })));
console.table({ 'shipped curve': TYPICAL_CURVE, 'best fit': fitCurve(weightSeries) });
printSummary('Shipped curve', shippedPredictions);
printSummary(
  'Leave one series out: the curve is fitted to the other series',
  weightSeries.flatMap((series) => backtestSeries(series, fitCurve(weightSeries.filter((other) => other !== series)))),
);
printSummary(
  'Shipped curve from the latest sample alone, without the recent gain',
  weightSeries.flatMap((series) => backtestSeries(series, TYPICAL_CURVE, 1)),
);
printSummary(
  'Weights derived from circumference, which the fit does not use',
  groupSeries(growthRows, listCircumferenceSamples).flatMap((series) => backtestSeries(series, TYPICAL_CURVE)),
);
