import type { ReactElement } from 'react';

import { RootNavigator } from '@/navigation/RootNavigator';

import { useReminders } from './calendar/useReminders';

/** A component of its own, so that the state of these hooks does not render the navigator. */
function BackgroundWork(): null {
  useReminders();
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
