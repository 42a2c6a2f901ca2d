import { interpolateValue, type DayValue, type GrowthSeries } from '@/lib/domain/growthSeries';

export interface ChartForecast {
  label: string;
  line: DayValue[];
  lowerBounds: DayValue[];
  upperBounds: DayValue[];
}

export interface ChartSeries extends GrowthSeries {
  name: string;
}

export interface ChartData {
  mainSeries: ChartSeries;
  comparedSeries: ChartSeries[];
  /** Continues mainSeries. */
  forecast: ChartForecast | null;
  /** Converts a value to the grower's unit, in which the gridlines are round numbers. */
  unitFactor: number;
  formatValue: (value: number) => string;
}

export interface Reading {
  value: number;
  source: 'line' | 'photoEstimate' | 'forecast';
}

export function listSeries({ mainSeries, comparedSeries }: ChartData): ChartSeries[] {
  return [mainSeries, ...comparedSeries];
}

function readSeries({ line, photoEstimates }: ChartSeries, day: number): Reading | null {
  const photoEstimate = photoEstimates.find((point) => point.day === day);
  if (photoEstimate) return { value: photoEstimate.value, source: 'photoEstimate' };
  const value = interpolateValue(line, day);
  return value === null ? null : { value, source: 'line' };
}

function readForecast(forecast: ChartForecast | null, day: number): Reading | null {
  const value = forecast && interpolateValue(forecast.line, day);
  return value === null ? null : { value, source: 'forecast' };
}

/** Returns each series' value on `day`, in the order of listSeries, and null for a series that has none. */
export function listReadings({ mainSeries, comparedSeries, forecast }: ChartData, day: number): (Reading | null)[] {
  return [
    readSeries(mainSeries, day) ?? readForecast(forecast, day),
    ...comparedSeries.map((series) => readSeries(series, day)),
  ];
}
