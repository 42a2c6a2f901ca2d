import type { DiagnosisResult } from '../../src/features/diagnosis/routes';

export interface LabelledResult {
  label: string;
  /** Null where the route answers 422 `no_plant`. */
  result: DiagnosisResult | null;
}

const NON_CUCURBIT_LABELS = ['not_leaf', 'other_leaf'];

function isFirstCorrect({ label, result }: LabelledResult): boolean {
  return result?.diagnoses[0]?.issueId === label;
}

function isAnyCorrect({ label, result }: LabelledResult): boolean {
  return result?.diagnoses.some(({ issueId }) => issueId === label) ?? false;
}

function isRejected({ result }: LabelledResult): boolean {
  return result === null;
}

function isUncertain({ result }: LabelledResult): boolean {
  return result?.outcome === 'uncertain';
}

function printShare(title: string, results: LabelledResult[], isCounted: (result: LabelledResult) => boolean): void {
  if (results.length === 0) return;
  const count = results.filter(isCounted).length;
  console.log(`${title.padEnd(60)} ${((100 * count) / results.length).toFixed(1)}% (${count} of ${results.length})`);
}

export function printAccuracy(title: string, results: LabelledResult[]): void {
  printShare(`${title}, top 1`, results, isFirstCorrect);
  printShare(`${title}, top 3`, results, isAnyCorrect);
}

export function printPhotoReport(results: LabelledResult[]): void {
  const filterByLabel = (expectedLabel: string): LabelledResult[] =>
    results.filter(({ label }) => label === expectedLabel);
  const leaves = results.filter(({ label }) => !NON_CUCURBIT_LABELS.includes(label));
  const sickLeaves = leaves.filter(({ label }) => label !== 'healthy');
  const answeredLeaves = leaves.filter((leaf) => !isUncertain(leaf));

  printAccuracy('Cucurbit leaves', leaves);
  printShare('not_leaf rejected', filterByLabel('not_leaf'), isRejected);
  printShare('Sick leaves called healthy', sickLeaves, ({ result }) => result?.outcome === 'healthy');
  printShare(
    'Sick leaves with healthy as the best guess',
    sickLeaves,
    ({ result }) => result?.diagnoses[0]?.issueId === 'healthy',
  );
  printShare('Healthy leaves called healthy', filterByLabel('healthy'), ({ result }) => result?.outcome === 'healthy');
  printShare('Cucurbit leaves rejected', leaves, isRejected);
  printShare('Cucurbit leaves with an uncertain outcome', leaves, isUncertain);
  printShare('Cucurbit leaves with another outcome, top 1', answeredLeaves, isFirstCorrect);
  printShare('other_leaf with an uncertain outcome', filterByLabel('other_leaf'), isUncertain);
  for (const label of new Set(leaves.map((leaf) => leaf.label))) {
    printShare(`  ${label}, top 1`, filterByLabel(label), isFirstCorrect);
  }
}
