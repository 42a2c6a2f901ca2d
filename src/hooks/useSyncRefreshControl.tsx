import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccount } from '@/stores/sessionStore';
import { useColors } from '@/theme/useTheme';

import { useAsyncAction } from './useAsyncAction';
import { useSyncScheduler } from './useSyncScheduler';

export const SYNC_FAILURE_MESSAGE = 'Could not sync. Your changes are safe on this phone, and will be sent later.';

/** Pull to sync, for a list's `refreshControl`. Without an account there is nothing to pull. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const account = useAccount();
  const syncAction = useAsyncAction(useSyncScheduler().syncRecords, SYNC_FAILURE_MESSAGE);
  if (!account) return undefined;
  return (
    <RefreshControl
      refreshing={syncAction.isPending}
      onRefresh={syncAction.runAction}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
