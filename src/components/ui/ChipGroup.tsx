import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/platform/haptics';
import { PAGE_MARGIN } from '@/theme/tokens';

import { Chip } from './Chip';
import type { Option } from './option';

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls to the edges of the page, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, isScrollable ? styles.padded : styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  wrapping: { flexWrap: 'wrap' },
  padded: { paddingHorizontal: PAGE_MARGIN },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
});
