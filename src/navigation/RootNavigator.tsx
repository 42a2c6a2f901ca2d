import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/sheets/OverlayHost';
import { DURATIONS_MS } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';

import { ProGate } from './ProGate';

/** Routes in a (forms) group rise from the bottom. They stay in the stack, because a native modal would cover sheets. */
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: DURATIONS_MS.slow,
  gestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const colors = useColors();
  return (
    <OverlayHost>
      <Stack
        screenLayout={({ route, children }) => <ProGate routeName={route.name}>{children}</ProGate>}
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: colors.page },
          ...(route.name.includes('(forms)') && FORM_OPTIONS),
        })}
      />
    </OverlayHost>
  );
}
