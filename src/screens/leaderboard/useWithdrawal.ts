import { useQueryClient } from '@tanstack/react-query';

import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { recordEntryChange } from '@/hooks/usePublishedEntries';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useServices } from '@/hooks/useServices';
import { describeApiError } from '@/lib/api/apiError';
import type { OwnLeaderboardEntry } from '@/lib/api/generated/types.gen';
import { withdrawEntry } from '@/lib/api/leaderboardApi';
import { showToast } from '@/stores/toastStore';

/** Takes an entry off the leaderboard, after a confirmation. */
export function useWithdrawal(): AsyncAction<[OwnLeaderboardEntry]> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const requireAccount = useRequireAccount();

  return useAsyncAction(async ({ id, pumpkinId, pumpkinLabel }: OwnLeaderboardEntry) => {
    const isConfirmed = await requestConfirmation({
      title: `Withdraw ${pumpkinLabel}?`,
      message: 'It comes off the leaderboard. Its weight stays in your garden, and you can publish it again.',
      confirmLabel: 'Withdraw entry',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed || !(await requireAccount())) return;
    try {
      await withdrawEntry(api, id);
      recordEntryChange(queryClient, pumpkinId, null);
      showToast('Withdrawn from the leaderboard');
    } catch (error) {
      showToast(describeApiError(error, ['pro_required']), 'error');
    }
  });
}
