import { estimateWeightLb, FORMULA_IDS, type FormulaId } from '@common/weightFormula';

import { isOutsideFormulaRange } from '@/lib/domain/estimate';

import { readDataFile } from './support/dataFiles';
import { calculateMedian, calculateQuantile, formatPercent } from './support/statistics';

const FIRST_RECENT_YEAR = 2022;

interface ChartRow {
  ott_in: number;
  weight_lb: number;
}

interface ResultRow {
  year: number;
  entry_type: string;
  ott_in: number;
  scale_weight_lb: number;
}

function compareWithChart(formulaId: FormulaId, rows: ChartRow[]): object {
  const differencesLb = rows.map((row) => Math.abs(estimateWeightLb(row.ott_in, formulaId) - row.weight_lb));
  return {
    formulaId,
    exactRowCount: differencesLb.filter((differenceLb) => differenceLb === 0).length,
    maxDifferenceLb: Math.max(...differencesLb),
  };
}

function compareWithScale(formulaId: FormulaId, rows: ResultRow[]): object {
  const scaleRatios = rows.map((row) => row.scale_weight_lb / estimateWeightLb(row.ott_in, formulaId));
  const errors = scaleRatios.map((ratio) => 1 / ratio - 1);
  return {
    formulaId,
    medianAbsoluteError: formatPercent(calculateMedian(errors.map(Math.abs))),
    medianSignedError: formatPercent(calculateMedian(errors)),
    scaleRatioP10: calculateQuantile(scaleRatios, 0.1).toFixed(2),
    scaleRatioP90: calculateQuantile(scaleRatios, 0.9).toFixed(2),
  };
}

function printScaleComparison(rows: ResultRow[]): void {
  const years = rows.map(({ year }) => year);
  console.log(`Error against ${rows.length} scale weights of ${Math.min(...years)} to ${Math.max(...years)}`);
  console.table(FORMULA_IDS.map((formulaId) => compareWithScale(formulaId, rows)));
}

const chartRows = readDataFile<ChartRow>('gpc-2025-chart.csv');
console.log(`Agreement with the ${chartRows.length} rows of the published chart`);
console.table(FORMULA_IDS.map((formulaId) => compareWithChart(formulaId, chartRows)));

// Damaged fruit has lost weight, and an OTT outside the formula's range is an entry error.
const resultRows = readDataFile<ResultRow>('gpc-results.csv').filter(
  (row) => row.entry_type !== 'DMG' && !isOutsideFormulaRange(row.ott_in),
);
printScaleComparison(resultRows.filter(({ year }) => year >= FIRST_RECENT_YEAR));
printScaleComparison(resultRows);
