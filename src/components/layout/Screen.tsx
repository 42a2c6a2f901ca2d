import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glow } from '@/components/ui/Glow';
import { ColorSchemeContext, useColors } from '@/theme/useTheme';

const GLOW_OPACITIES = { dark: 0.32, light: 0.24 };
const MIN_TOP_PADDING = 12;

/** The page behind every screen, clear of the status bar. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const paddingTop = Math.max(useSafeAreaInsets().top, MIN_TOP_PADDING);
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <Glow opacity={GLOW_OPACITIES[colorScheme]} heightPercent={46} />
      <View style={[styles.fill, { paddingTop }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
