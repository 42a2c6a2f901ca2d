import { listReadings, listSeries, type ChartSeries, type Reading } from '@/components/charts/chartData';
import type { DayValue } from '@/lib/domain/growthSeries';
import { joinDetails } from '@/lib/format/text';

import { METRIC_LABELS, type ChartContent } from './chartContent';

export const READING_SOURCE_LABELS: Record<Reading['source'], string | null> = {
  line: null,
  photoEstimate: 'photo-estimated',
  forecast: 'forecast',
};

function describeSeries({ name, line }: ChartSeries, { formatValue, unit }: ChartContent): string {
  const [firstPoint] = line;
  const lastPoint = line.at(-1);
  if (!firstPoint || !lastPoint) return `${name}: no values.`;

  const highestPoint = line.reduce((highest, point) => (point.value > highest.value ? point : highest));
  const describePoint = ({ day, value }: DayValue): string => `${formatValue(value)} ${unit} on day ${day}`;
  return `${name}: ${joinDetails([...new Set([firstPoint, highestPoint, lastPoint])].map(describePoint))}.`;
}

/** Gives the first, highest and last value of each series, and the forecast. */
export function describeChart(content: ChartContent): string {
  return [
    `${METRIC_LABELS[content.metric]} chart.`,
    ...listSeries(content).map((series) => describeSeries(series, content)),
    ...(content.forecast ? [`Forecast: ${content.forecast.label}.`] : []),
  ].join(' ');
}

/** "Day 48. Bertha 916 lb. Tiny not measured." */
export function describeDay(content: ChartContent, day: number): string {
  const readings = listReadings(content, day);
  const sentences = listSeries(content).map(({ name }, index) => {
    const reading = readings[index];
    if (!reading) return `${name} not measured.`;
    const quantity = `${content.formatValue(reading.value)} ${content.unit}`;
    return `${name} ${joinDetails([quantity, READING_SOURCE_LABELS[reading.source]])}.`;
  });
  return [`Day ${day}.`, ...sentences].join(' ');
}
