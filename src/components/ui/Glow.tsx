import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

/** Every glow shares this bitmap. react-native-svg would rasterize one per card, on the UI thread. */
const GLOW_IMAGE = require('./glow.png');

interface GlowProps {
  opacity: number;
  /** The gradient's vertical radius, as a percentage of the parent's height. */
  heightPercent: number;
}

/** A radial accent gradient from the top right of its parent. */
export const Glow = memo(function Glow({ opacity, heightPercent }: GlowProps): ReactElement {
  return (
    <View aria-hidden style={[styles.glow, { height: `${heightPercent}%` }]}>
      <Image source={GLOW_IMAGE} resizeMode="stretch" fadeDuration={0} style={[styles.image, { opacity }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
});
