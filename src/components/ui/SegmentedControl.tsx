import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/platform/haptics';
import { RADII } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { SurfaceContext, useColors } from '@/theme/useTheme';

import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const trackColor = useContext(SurfaceContext) === 'card' ? colors.page : colors.pageCard;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: trackColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && { backgroundColor: colors.cardControl }]}
          >
            <Text
              color={isSelected ? 'text' : 'secondaryText'}
              isEmphasized={isSelected}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 4, borderRadius: RADII.input },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: RADII.input - 4 },
});
