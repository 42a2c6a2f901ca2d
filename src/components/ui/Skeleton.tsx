import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useControlColor } from '@/theme/useTheme';

export type SkeletonShape = 'cards' | 'detail' | 'rows';

const BLOCK_SIZES: Record<SkeletonShape, { height: number; width?: DimensionValue }[]> = {
  cards: [{ height: 116, width: '55%' }, { height: 180 }, { height: 180 }],
  detail: [{ height: 116, width: '55%' }, { height: 84 }, { height: 54 }, { height: 64 }, { height: 160 }],
  rows: [{ height: 60 }, { height: 60 }, { height: 60 }, { height: 60 }],
};

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const backgroundColor = useControlColor();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {BLOCK_SIZES[shape].map((size, index) => (
        <View key={index} style={[styles.block, size, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12, opacity: 0.6 },
  block: { borderRadius: RADII.tile },
});
