import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { requestChoice } from '@/components/sheets/requestChoice';
import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { revokeTokens } from '@/lib/api/accountApi';
import type { AuthTokens } from '@/lib/api/generated/types.gen';

import { clearEntitlement } from '@/stores/entitlementStore';
import { clearLeaderboardCache } from '@/stores/leaderboardStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useClearDevice } from './useClearDevice';

import { useServices } from './useServices';

function hasOtherOwner(userId: string): boolean {
  const { account, expiredAccount } = useSessionStore.getState();
  // The server has already moved a guest's records to the new account.
  if (account?.email === null) return false;
  const owner = account ?? expiredAccount;
  return owner !== null && owner.userId !== userId;
}

function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Remove this garden?',
    message: 'If its account was deleted, or you can no longer sign in to it, this phone has the only copy.',
    confirmLabel: 'Remove garden',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

async function requestMergeChoice(): Promise<'merge' | 'discard' | undefined> {
  const choice = await requestChoice<'merge' | 'discard'>({
    title: 'Keep the garden on this phone?',
    message: 'It belongs to a different account from the one you are signing in to.',
    options: [
      {
        value: 'merge',
        label: 'Add it to this account',
        description: 'Both gardens become one. Only photos that are on this phone come along.',
        icon: Merge,
      },
      {
        value: 'discard',
        label: 'Remove it from this phone',
        description: 'Anything that was not backed up is lost.',
        icon: Trash2,
      },
    ],
  });
  return choice === 'discard' && !(await confirmDiscard()) ? undefined : choice;
}

/** Returns the function that signs the device in with new tokens. It resolves with false if the grower backs out. */
export function useStartSession(): (tokens: AuthTokens, email: string | null) => Promise<boolean> {
  const { api } = useServices();
  const clearDevice = useClearDevice();

  return async ({ userId, accessToken, refreshToken }, email) => {
    const session = { account: { userId, email }, tokens: { accessToken, refreshToken } };
    if (!hasOtherOwner(userId)) {
      await api.sessionStorage.saveSession(session);
      return true;
    }

    switch (await requestMergeChoice()) {
      case 'merge':
        clearEntitlement();
        clearLeaderboardCache();
        await api.sessionStorage.saveSession(session);
        return true;
      case 'discard':
        await clearDevice(session);
        return true;
      default:
        revokeTokens(api, { refreshToken }).catch(console.warn);
        return false;
    }
  };
}
