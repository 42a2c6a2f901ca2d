import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { BUTTON_HEIGHT, RADII } from '@/theme/tokens';
import { useColors, useControlColor } from '@/theme/useTheme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondaryText" aria-hidden>
        {label}
      </Text>
      {children}
      {error !== undefined && <Notice tone="error" message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function useInputFrameStyle({ hasError = false, isFocused = false }): StyleProp<ViewStyle> {
  const colors = useColors();
  return [
    styles.frame,
    { backgroundColor: useControlColor() },
    isFocused && { borderColor: colors.accent },
    hasError && { borderColor: colors.destructive },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
