import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { usePublishedEntries } from '@/hooks/usePublishedEntries';
import { findPublishedEntry } from '@/lib/domain/leaderboard';
import type { Pumpkin } from '@/lib/domain/records';
import { joinWithAnd } from '@/lib/format/text';

interface WithdrawalWarnings {
  /** The sentence for the confirmation that deletes `pumpkins`, or false if none of them is published. */
  describeDeletion: (pumpkins: Pumpkin[]) => string | false;
  /** Asks only if `changes` would withdraw the pumpkin's entry. Resolves with whether to save them. */
  confirmChanges: (pumpkin: Pumpkin, changes: Partial<Pumpkin>) => Promise<boolean>;
}

/** The server withdraws an entry at the sync that deletes its pumpkin or changes its result. These say so first. */
export function useWithdrawalWarnings(): WithdrawalWarnings {
  const entries = usePublishedEntries();

  function isPublished(pumpkin: Pumpkin): boolean {
    return findPublishedEntry(entries, pumpkin) !== null;
  }

  return {
    describeDeletion(pumpkins) {
      const labels = pumpkins.filter(isPublished).map(({ label }) => label);
      return labels.length > 0 && `${joinWithAnd(labels)} will be withdrawn from the leaderboard.`;
    },

    async confirmChanges(pumpkin, changes) {
      if (!isPublished(pumpkin) || isPublished({ ...pumpkin, ...changes })) return true;
      return requestConfirmation({
        title: 'Change a published result?',
        message: `${pumpkin.label} will be withdrawn from the leaderboard. You can publish a weighed pumpkin again.`,
        confirmLabel: 'Save and withdraw',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
    },
  };
}
