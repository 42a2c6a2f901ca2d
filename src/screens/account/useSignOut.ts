import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useClearDevice } from '@/hooks/useClearDevice';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSyncScheduler } from '@/hooks/useSyncScheduler';
import { revokeTokens } from '@/lib/api/accountApi';
import { getBackupSummary } from '@/lib/sync/backupSummary';
import { hasAccount } from '@/stores/sessionStore';
import { settingsReplica } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

import { formatPendingCounts } from './pendingCounts';

/** `pendingCounts` is empty when everything is backed up. */
function requestSignOutConfirmation(pendingCounts: string): Promise<boolean> {
  if (pendingCounts === '') {
    return requestConfirmation({
      title: 'Sign out?',
      message: 'Everything is backed up. Your garden leaves this phone, and comes back when you sign in.',
      confirmLabel: 'Sign out',
    });
  }
  return requestConfirmation({
    title: 'Not everything is backed up',
    message: `${pendingCounts} could not be sent, and will be lost if you sign out now.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

export function useSignOut(): AsyncAction<[]> {
  const database = useDatabase();
  const { api } = useServices();
  const formatter = useFormatter();
  const scheduler = useSyncScheduler();
  const clearDevice = useClearDevice();

  return useAsyncAction(async () => {
    // A failed sync leaves its changes queued, and the confirmation reports them.
    await Promise.allSettled([scheduler.syncRecordsAndPhotos()]);
    // The sync can reveal that another device has deleted the account. This device then has the only copy.
    if (!hasAccount()) return showToast('You were already signed out. Your garden stays on this phone.', 'error');

    const summary = await getBackupSummary(database, settingsReplica.getVersion()?.status);
    const changeCount = summary.pendingChangeCount + summary.rejectedChangeCount;
    const pendingCounts = formatPendingCounts(changeCount, summary.pendingPhotoCount, formatter);
    if (!(await requestSignOutConfirmation(pendingCounts))) return;

    const refreshToken = api.sessionStorage.getSession()?.tokens?.refreshToken;
    await clearDevice();
    if (refreshToken) revokeTokens(api, { refreshToken }).catch(console.warn);
  }, 'Could not sign out. Try again.');
}
