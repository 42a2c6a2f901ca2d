import type { Formatter } from '@/lib/format/formatter';
import { joinSentences, joinWithAnd } from '@/lib/format/text';
import type { DependentCounts } from '@/lib/repositories/deleteCascade';

import { requestConfirmation } from './requestConfirmation';

const DEPENDENT_NOUNS: [keyof DependentCounts, string][] = [
  ['pumpkinCount', 'pumpkin'],
  ['measurementCount', 'measurement'],
  ['milestoneCount', 'milestone'],
  ['photoCount', 'photo'],
];

interface CascadeOptions {
  name: string;
  confirmLabel: string;
  counts: DependentCounts;
  /** Further consequences, each a sentence. */
  consequences: (string | false)[];
}

/** Asks before deleting a plant or a pumpkin, with the counts of what goes with it. */
export function requestCascadeConfirmation(
  { name, confirmLabel, counts, consequences }: CascadeOptions,
  { formatCount }: Formatter,
): Promise<boolean> {
  const dependents = DEPENDENT_NOUNS.filter(([key]) => counts[key] > 0).map(([key, noun]) =>
    formatCount(counts[key], noun),
  );
  const sentences = [
    dependents.length > 0 && `This also deletes ${joinWithAnd(dependents)}.`,
    ...consequences,
    'You cannot undo this.',
  ];
  return requestConfirmation({
    title: `Delete ${name}?`,
    message: joinSentences(sentences),
    confirmLabel,
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}
