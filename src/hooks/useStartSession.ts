import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { requestChoice } from '@/components/sheets/requestChoice';
import { revokeTokens } from '@/lib/api/accountApi';
import type { AuthTokens } from '@/lib/api/generated/types.gen';
import type { Database } from '@/lib/db/database';
import { getSyncState } from '@/lib/repositories/syncRepository';
import { clearEntitlement } from '@/stores/entitlementStore';
import { clearLeaderboardCache } from '@/stores/leaderboardStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useClearDevice } from './useClearDevice';
import { useDatabase } from './useDatabase';
import { useServices } from './useServices';

async function hasOtherOwner(database: Database, userId: string): Promise<boolean> {
  const { account, expiredAccount } = useSessionStore.getState();
  // The server has already moved a guest's records to the new account.
  if (account?.email === null) return false;
  const ownerId = (account ?? expiredAccount)?.userId ?? (await getSyncState(database)).ownerId;
  return ownerId !== null && ownerId !== userId;
}

function requestMergeChoice(): Promise<'merge' | 'discard' | undefined> {
  return requestChoice({
    title: 'Keep the garden on this phone?',
    message: 'It belongs to a different account from the one you are signing in to.',
    options: [
      { value: 'merge', label: 'Add it to this account', description: 'Both gardens become one.', icon: Merge },
      {
        value: 'discard',
        label: 'Remove it from this phone',
        description: 'Anything that was not backed up is lost.',
        icon: Trash2,
      },
    ],
  });
}

/** Returns the function that signs the device in with new tokens. It resolves with false if the grower backs out. */
export function useStartSession(): (tokens: AuthTokens, email: string | null) => Promise<boolean> {
  const database = useDatabase();
  const { api } = useServices();
  const clearDevice = useClearDevice();

  return async ({ userId, accessToken, refreshToken }, email) => {
    const session = { account: { userId, email }, tokens: { accessToken, refreshToken } };
    if (!(await hasOtherOwner(database, userId))) {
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
