import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/ui/option';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

interface NumberGridProps {
  label: string;
  options: Option<number>[];
  value: number;
  onChange: (value: number) => void;
}

/** Radio buttons in six columns. */
export function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Text variant="caption" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={`${label} ${option.label}`}
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
              }}
              style={styles.target}
            >
              <View style={[styles.cell, isSelected && styles.selected]}>
                <Text color={isSelected ? 'invertedText' : 'text'}>{option.label}</Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
    target: { width: '16.66%', height: MIN_TARGET_SIZE, padding: 2 },
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      backgroundColor: colors.cardControl,
    },
    selected: { backgroundColor: colors.text },
  }),
);
