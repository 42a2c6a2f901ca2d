import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router';
import { useContext, type ReactElement } from 'react';

import { OverlayHost } from '@/components/sheets/OverlayHost';
import { COLORS } from '@/theme/colors';
import { DURATIONS_MS } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useTheme';

import { ProGate } from './ProGate';

/** The native stack shows `background` around its screens during a transition. */
const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.page } },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with drags on charts and photos.
  fullScreenGestureEnabled: false,
};

/** Routes in a (forms) group rise from the bottom. They stay in the stack, because a native modal would cover sheets. */
const FORM_OPTIONS: NativeStackNavigationOptions = {
  ...SCREEN_OPTIONS,
  animation: 'slide_from_bottom',
  animationDuration: DURATIONS_MS.slow,
  gestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <OverlayHost>
        <Stack
          screenLayout={({ route, children }) => <ProGate routeName={route.name}>{children}</ProGate>}
          screenOptions={({ route }) => (route.name.includes('(forms)') ? FORM_OPTIONS : SCREEN_OPTIONS)}
        />
      </OverlayHost>
    </ThemeProvider>
  );
}
