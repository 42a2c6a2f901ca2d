import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme/useTheme';

interface GlowProps {
  opacity: number;
  /** The gradient's vertical radius, as a percentage of the parent's height. */
  heightPercent: number;
}

/** A radial accent gradient from the top right of its parent. */
export const Glow = memo(function Glow({ opacity, heightPercent }: GlowProps): ReactElement {
  const { accent } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, { height: `${heightPercent}%` }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 110" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={82} cy={0} fx={82} fy={0} r={110}>
            <Stop offset={0} stopColor={accent} stopOpacity={opacity} />
            <Stop offset={0.45} stopColor={accent} stopOpacity={opacity * 0.3} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={110} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
