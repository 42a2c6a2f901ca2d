import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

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
  function renderChip(option: Option<Value>): ReactElement {
    return (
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
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={isScrollable ? styles.fullWidth : styles.wrapping}>
      {isScrollable ? (
        <FlatList
          horizontal
          data={options}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => renderChip(item)}
          windowSize={5}
          removeClippedSubviews={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.line}
        />
      ) : (
        options.map(renderChip)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fullWidth: { marginHorizontal: -PAGE_MARGIN },
  line: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
