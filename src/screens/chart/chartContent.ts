import type { ChartData, ChartForecast, ChartSeries } from '@/components/charts/chartData';
import type { Forecast } from '@/lib/domain/forecast';
import { buildGrowthSeries, type DayValue, type GrowthMetric } from '@/lib/domain/growthSeries';
import { convertFromInches } from '@/lib/domain/length';
import type { LocalDate } from '@/lib/domain/records';
import type { WeighOffOutlook } from '@/lib/domain/weighOffOutlook';
import { convertFromPounds } from '@/lib/domain/weight';
import type { Formatter } from '@/lib/format/formatter';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

export const METRIC_LABELS: Record<GrowthMetric, string> = { weight: 'Weight', ott: 'OTT', dailyGain: 'Daily gain' };

const MAX_SHORT_LABEL_LENGTH = 14;

interface MetricFormat extends Pick<ChartData, 'unitFactor' | 'formatValue'> {
  unit: string;
  /** With a sign. */
  formatDifference: (difference: number) => string;
}

export interface ChartContent extends ChartData, MetricFormat {
  metric: GrowthMetric;
  /** The date of day 0 of mainSeries. */
  originDate: LocalDate;
}

export interface ChartSources {
  history: PumpkinHistory;
  comparedHistories: PumpkinHistory[];
  outlook: WeighOffOutlook | null;
  metric: GrowthMetric;
}

/** "Tiny", or for another season than mainSeasonYear "Gus, 2026". A long label is truncated. */
export function formatSeriesName(label: string, seasonYear: number, mainSeasonYear: number): string {
  const characters = [...label];
  const isTooLong = characters.length > MAX_SHORT_LABEL_LENGTH;
  const prefix = characters.slice(0, MAX_SHORT_LABEL_LENGTH - 1).join('');
  const shortLabel = isTooLong ? `${prefix.trimEnd()}…` : label;
  return seasonYear === mainSeasonYear ? shortLabel : `${shortLabel}, ${seasonYear}`;
}

export function hasEnoughMeasurements({ measurements }: PumpkinHistory): boolean {
  return measurements.length >= 2;
}

/** Day 0 is the pollination date, or without one the date of the first measurement. */
function getOriginDate({ pumpkin, measurements }: PumpkinHistory): LocalDate {
  const originDate = pumpkin.pollinationDate ?? measurements[0]?.date;
  if (originDate === undefined) throw new RangeError(`pumpkin ${pumpkin.id} has no pollinationDate and no measurement`);
  return originDate;
}

function getMetricFormat(metric: GrowthMetric, formatter: Formatter): MetricFormat {
  const { lengthUnit, weightUnit, formatLength, formatLengthChange, formatWeight, formatGain } = formatter;
  if (metric === 'ott') {
    const unitFactor = convertFromInches(1, lengthUnit);
    return { unit: lengthUnit, unitFactor, formatValue: formatLength, formatDifference: formatLengthChange };
  }
  const formatValue = metric === 'weight' ? formatWeight : formatGain;
  return { unit: weightUnit, unitFactor: convertFromPounds(1, weightUnit), formatValue, formatDifference: formatGain };
}

function buildChartForecast({ forecasts, targetDate }: WeighOffOutlook, formatter: Formatter): ChartForecast | null {
  const finalForecast = forecasts.at(-1);
  if (!finalForecast || targetDate === null) return null;

  function buildLine(field: keyof Forecast): DayValue[] {
    return forecasts.map((forecast) => ({ day: forecast.day, value: forecast[field] }));
  }

  return {
    label: `About ${formatter.formatWeight(finalForecast.weightLb)} by ${formatter.formatDate(targetDate)}`,
    line: buildLine('weightLb'),
    lowerBounds: buildLine('lowerBoundLb'),
    upperBounds: buildLine('upperBoundLb'),
  };
}

export function buildChartContent(
  { history, comparedHistories, outlook, metric }: ChartSources,
  formatter: Formatter,
): ChartContent {
  function buildSeries(seriesHistory: PumpkinHistory): ChartSeries {
    const { pumpkin, plant, measurements } = seriesHistory;
    return {
      name: formatSeriesName(pumpkin.label, plant.seasonYear, history.plant.seasonYear),
      ...buildGrowthSeries(measurements, getOriginDate(seriesHistory), metric),
    };
  }

  return {
    ...getMetricFormat(metric, formatter),
    metric,
    originDate: getOriginDate(history),
    mainSeries: buildSeries(history),
    comparedSeries: comparedHistories.map(buildSeries),
    forecast: outlook && metric === 'weight' ? buildChartForecast(outlook, formatter) : null,
  };
}
