import type { Diagnosis, DiagnosisResult } from '@/lib/api/generated/types.gen';
import { formatPercent } from '@/lib/format/formatPercent';

const MIN_SHOWN_LIKELIHOOD = 0.03;

export const UNCERTAIN_TITLE = 'Not sure';
export const GUIDANCE_NOTICE = 'Guidance, not certainty. Your local extension service can confirm it.';

/** A result as the screen and the journal both present it. */
export interface DiagnosisSummary {
  /** Null when the outcome is uncertain. */
  answer: Diagnosis | null;
  stepsTitle: string;
  steps: string[];
  alternativesTitle: string;
  alternatives: Diagnosis[];
}

export function summarizeDiagnosis({ outcome, diagnoses, nextSteps }: DiagnosisResult): DiagnosisSummary {
  const shownDiagnoses = diagnoses.filter(({ likelihood }) => likelihood >= MIN_SHOWN_LIKELIHOOD);
  const [answer, ...alternatives] = shownDiagnoses;
  if (outcome === 'uncertain' || !answer) {
    return {
      answer: null,
      stepsTitle: 'What to check next',
      steps: nextSteps,
      alternativesTitle: 'Best guesses',
      alternatives: shownDiagnoses,
    };
  }
  return { answer, stepsTitle: 'What to do', steps: answer.actions, alternativesTitle: 'Also possible', alternatives };
}

export function formatDiagnosis({ issue, likelihood }: Diagnosis): string {
  return `${issue} (${formatPercent(likelihood)})`;
}

/** The journal shows the first line as the entry's title. */
export function formatJournalText(result: DiagnosisResult, symptomText: string): string {
  const { answer, stepsTitle, steps, alternativesTitle, alternatives } = summarizeDiagnosis(result);
  const paragraphs = [
    answer ? formatDiagnosis(answer) : UNCERTAIN_TITLE,
    [`${stepsTitle}:`, ...steps.map((step, index) => `${index + 1}. ${step}`)].join('\n'),
    alternatives.length > 0 && `${alternativesTitle}: ${alternatives.map(formatDiagnosis).join(', ')}`,
    symptomText !== '' && `What you saw: ${symptomText}`,
    result.note,
    GUIDANCE_NOTICE,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
