import type { DayValue } from '@/lib/domain/growthSeries';
import type { Point } from '@/lib/domain/imageLayout';
import { clampNumber } from '@/lib/domain/numbers';

import { listSeries, type ChartData } from './chartData';

/** Leaves room for a label above the highest value. */
export const PLOT_TOP = 24;
export const PLOT_HEIGHT = 216;
export const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
export const CHART_HEIGHT = PLOT_BOTTOM + 26;
const VALUE_AXIS_WIDTH = 60;

const GRIDLINE_COUNT = 3;
const MAX_DAY_TICK_COUNT = 5;
/** A label centred further left would leave the screen. */
const MIN_DAY_TICK_X = 28;
const VALUE_STEPS = listRoundNumbers([1, 1.5, 2, 2.5, 3, 4, 5, 6, 8]);
const DAY_STEPS = listRoundNumbers([1, 2, 2.5, 5]);

export interface ChartScale {
  startDay: number;
  endDay: number;
  minValue: number;
  maxValue: number;
  plotWidth: number;
  gridlineValues: number[];
  tickDays: number[];
}

export interface ChartLayerProps {
  data: ChartData;
  scale: ChartScale;
}

/** Returns the whole numbers among `mantissas` times each power of ten, in ascending order. */
function listRoundNumbers(mantissas: number[]): number[] {
  const powers = [1, 10, 100, 1000, 10_000];
  return powers.flatMap((power) => mantissas.map((mantissa) => mantissa * power)).filter(Number.isInteger);
}

function listGridlineValues(minValue: number, maxValue: number, unitFactor: number): number[] {
  const maxStep = ((maxValue - minValue) * unitFactor) / GRIDLINE_COUNT;
  const step = (VALUE_STEPS.filter((candidate) => candidate <= maxStep).at(-1) ?? 1) / unitFactor;
  const firstMultiple = Math.round(minValue / step) + 1;
  return Array.from({ length: GRIDLINE_COUNT }, (_, index) => (firstMultiple + index) * step);
}

function listTickDays(startDay: number, endDay: number, plotWidth: number): number[] {
  const dayCount = endDay - startDay;
  const step = DAY_STEPS.find((candidate) => dayCount / candidate <= MAX_DAY_TICK_COUNT) ?? dayCount;
  const minDay = startDay + (dayCount * MIN_DAY_TICK_X) / plotWidth;
  const tickDays: number[] = [];
  for (let day = Math.ceil(minDay / step) * step; day <= endDay; day += step) tickDays.push(day);
  return tickDays;
}

/** `data` has at least one point. The value axis always includes zero. */
export function createChartScale(data: ChartData, chartWidth: number): ChartScale {
  const points = [
    ...listSeries(data).flatMap(({ line, photoEstimates }) => [...line, ...photoEstimates]),
    ...(data.forecast?.upperBounds ?? []),
  ];
  const days = points.map(({ day }) => day);
  const values = [0, ...points.map(({ value }) => value)];
  const startDay = Math.min(...days);
  const endDay = Math.max(startDay + 1, ...days);
  const minValue = Math.min(...values);
  const gridlineValues = listGridlineValues(minValue, Math.max(...values), data.unitFactor);
  const maxValue = Math.max(...values, ...gridlineValues);
  const plotWidth = chartWidth - VALUE_AXIS_WIDTH;
  const tickDays = listTickDays(startDay, endDay, plotWidth);
  return { startDay, endDay, minValue, maxValue, plotWidth, gridlineValues, tickDays };
}

export function convertDayToX({ startDay, endDay, plotWidth }: ChartScale, day: number): number {
  return ((day - startDay) / (endDay - startDay)) * plotWidth;
}

export function convertValueToY({ minValue, maxValue }: ChartScale, value: number): number {
  return PLOT_BOTTOM - ((value - minValue) / (maxValue - minValue)) * PLOT_HEIGHT;
}

export function convertToPoint(scale: ChartScale, { day, value }: DayValue): Point {
  return { x: convertDayToX(scale, day), y: convertValueToY(scale, value) };
}

export function findNearestDay({ startDay, endDay, plotWidth }: ChartScale, x: number): number {
  return startDay + Math.round(clampNumber(x / plotWidth, 0, 1) * (endDay - startDay));
}
