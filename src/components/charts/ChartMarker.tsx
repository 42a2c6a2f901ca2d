import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@/lib/domain/imageLayout';
import { createStylesHook } from '@/theme/useTheme';

const FRAME_SIZE = 24;

interface MarkerSymbolProps {
  shape: 'dot' | 'halo' | 'ring' | 'diamond';
  color: string;
}

export function MarkerSymbol({ shape, color }: MarkerSymbolProps): ReactElement {
  const styles = useStyles();
  return <View style={[{ backgroundColor: color, borderColor: color }, styles[shape]]} />;
}

/** A symbol centred on `point`. */
export function ChartMarker({ point, ...symbolProps }: MarkerSymbolProps & { point: Point }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { transform: [{ translateX: point.x }, { translateY: point.y }] }]}>
      <MarkerSymbol {...symbolProps} />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      position: 'absolute',
      top: -FRAME_SIZE / 2,
      left: -FRAME_SIZE / 2,
      width: FRAME_SIZE,
      height: FRAME_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    dot: { width: 11, height: 11, borderRadius: 6 },
    halo: { width: FRAME_SIZE, height: FRAME_SIZE, borderRadius: FRAME_SIZE / 2, opacity: 0.25 },
    ring: { width: 12, height: 12, borderRadius: 6, borderWidth: 2, backgroundColor: colors.page },
    diamond: { width: 9, height: 9, borderWidth: 2, backgroundColor: colors.page, transform: [{ rotate: '45deg' }] },
  }),
);
