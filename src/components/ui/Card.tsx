import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook, SurfaceContext } from '@/theme/useTheme';

import { Glow } from './Glow';

export function Card({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <View style={styles.background}>
        <Glow opacity={0.11} heightPercent={100} />
      </View>
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { overflow: 'hidden', padding: 16, borderRadius: RADII.card, backgroundColor: colors.pageCard },
    background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  }),
);
