import type { ReactElement } from 'react';

import { useProRefresh } from '@/hooks/useProRefresh';
import { RootNavigator } from '@/navigation/RootNavigator';

import { useReminders } from './calendar/useReminders';
import { usePendingPhotoRecovery } from './photos/usePendingPhotoRecovery';
import { usePhotoFileCleanup } from './photos/usePhotoFileCleanup';

/** A component of its own, so that the state of these hooks does not render the navigator. */
function BackgroundWork(): null {
  useReminders();
  useProRefresh();
  usePhotoFileCleanup();
  usePendingPhotoRecovery();
  return null;
}

export function RootLayout(): ReactElement {
  return (
    <>
      <RootNavigator />
      <BackgroundWork />
    </>
  );
}
