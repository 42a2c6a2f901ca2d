import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/lib/platform/haptics';
import { DURATIONS_MS } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';

import { Row, type RowProps } from './Row';

const CHECKED_THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ title, subtitle, icon, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? CHECKED_THUMB_OFFSET : 0, { duration: DURATIONS_MS.fast }) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      icon={icon}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.hairline }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.secondaryText }, thumbPosition]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: 15 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
