import { estimateWeightLb } from '../../../common/weightFormula';
import { estimateFromViews } from '../../src/features/photoEstimate/estimate';
import { detectView } from '../../src/features/photoEstimate/estimateTask';
import type { Rejection } from '../../src/features/photoEstimate/rejections';
import type { PhotoEstimate } from '../../src/features/photoEstimate/routes';
import type { View } from '../../src/features/photoEstimate/shapeFit';
import { formatMarkdownTable } from '../markdownTable';
import { calculateMedian } from '../statistics';
import { cropManifestPhoto, type ManifestRow } from './manifest';

interface RenderedShape {
  labels: ManifestRow;
  sideView: View;
  endView: View;
}

interface Comparison {
  weightError: number;
  ottError: number;
  isInRange: boolean;
  confidence: number;
}

const CAPTURE_MODES: Record<string, (shape: RenderedShape) => PhotoEstimate | Rejection> = {
  'One photo': ({ sideView }) => estimateFromViews(sideView, null),
  'One photo and ssToStRatio': ({ sideView, labels }) =>
    estimateFromViews(sideView, null, { ssToStRatio: labels.ss_in / labels.st_in }),
  'Two photos': ({ sideView, endView }) => estimateFromViews(sideView, endView),
};

async function readView(row: ManifestRow): Promise<View> {
  const view = await detectView(await cropManifestPhoto(row), row.reference_length_in);
  if (!view) throw new Error(`${row.file} has no outline`);
  return view;
}

async function readShapes(renderRows: ManifestRow[]): Promise<RenderedShape[]> {
  const shapes: RenderedShape[] = [];
  for (const sideRow of renderRows.filter(({ view }) => view === 'side')) {
    const endRow = renderRows.find((row) => row.view === 'end' && row.shape_id === sideRow.shape_id);
    if (!endRow) throw new Error(`shape_id ${sideRow.shape_id} has no end view`);
    shapes.push({ labels: sideRow, sideView: await readView(sideRow), endView: await readView(endRow) });
  }
  return shapes;
}

function compareWithLabels(estimate: PhotoEstimate | Rejection, labels: ManifestRow): Comparison {
  if ('rejectionCode' in estimate) throw new Error(`${labels.file} was rejected with ${estimate.rejectionCode}`);
  const expectedOttIn = labels.cc_in + labels.ss_in + labels.st_in;
  const expectedWeightLb = estimateWeightLb(expectedOttIn);
  return {
    weightError: Math.abs(estimate.weightLb / expectedWeightLb - 1),
    ottError: Math.abs((estimate.cc + estimate.ss + estimate.st) / expectedOttIn - 1),
    isInRange: estimate.lowerBoundLb <= expectedWeightLb && expectedWeightLb <= estimate.upperBoundLb,
    confidence: estimate.confidence,
  };
}

function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

function formatMedianAndMax(errors: number[]): string {
  return `${formatPercent(calculateMedian(errors))}, ${formatPercent(Math.max(...errors))}`;
}

function summarizeComparisons(comparisons: Comparison[]): string[] {
  return [
    formatMedianAndMax(comparisons.map(({ weightError }) => weightError)),
    formatMedianAndMax(comparisons.map(({ ottError }) => ottError)),
    `${comparisons.filter(({ isInRange }) => isInRange).length} of ${comparisons.length}`,
    calculateMedian(comparisons.map(({ confidence }) => confidence)).toFixed(2),
  ];
}

/** Prints the error against each shape's known tape lengths and their chart weight. */
export async function printRenderAccuracy(renderRows: ManifestRow[]): Promise<void> {
  const shapes = await readShapes(renderRows);
  const summaries = Object.entries(CAPTURE_MODES).map(([modeName, estimateShape]) => [
    modeName,
    ...summarizeComparisons(shapes.map((shape) => compareWithLabels(estimateShape(shape), shape.labels))),
  ]);
  const headings = [
    'Input',
    'Weight error: median, max',
    'OTT error: median, max',
    'Chart weight in the range',
    'Median confidence',
  ];
  console.log(formatMarkdownTable(headings, summaries));
}
