import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '@/lib/domain/numbers';
import { createStylesHook } from '@/theme/useTheme';

/** Illustrates a figure that is also given as text. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${clampNumber(fraction, 0, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: 3, backgroundColor: colors.control },
    fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
  }),
);
