import { buildDiagnosis, buildDiagnosisResult } from '@dev/testing/aiBuilders';

import { formatJournalText, summarizeDiagnosis } from './diagnosisText';

const mildew = buildDiagnosis({ actions: ['Spray.', 'Check weekly.'] });
const aphids = buildDiagnosis({ issueId: 'aphids', issue: 'Aphids', likelihood: 0.03 });

it('hides suggestions under 3%', () => {
  const result = buildDiagnosisResult({ diagnoses: [mildew, aphids, buildDiagnosis({ likelihood: 0.029 })] });

  expect(summarizeDiagnosis(result).alternatives).toEqual([aphids]);
});

it('writes the whole result and the symptoms to the journal', () => {
  const text = formatJournalText(buildDiagnosisResult({ diagnoses: [mildew, aphids] }), 'White powder.');

  expect(text.split('\n\n')).toEqual([
    'Powdery mildew (82%)',
    'What to do:\n1. Spray.\n2. Check weekly.',
    'Also possible: Aphids (3%)',
    'What you saw: White powder.',
    'Guidance, not certainty. Your local extension service can confirm it.',
  ]);
});

it('does not present the best guess of an uncertain result as the answer', () => {
  const result = buildDiagnosisResult({ outcome: 'uncertain', diagnoses: [aphids], nextSteps: ['Turn a leaf over.'] });

  expect(formatJournalText(result, '').split('\n\n').slice(0, 3)).toEqual([
    'Not sure',
    'What to check next:\n1. Turn a leaf over.',
    'Best guesses: Aphids (3%)',
  ]);
});
