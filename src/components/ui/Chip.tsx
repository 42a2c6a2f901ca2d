import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useColors, useControlColor } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  dotColor?: string;
  isSelected?: boolean;
}

/** A small capsule: a choice, a filter, or a header button. */
export function Chip({
  label,
  icon,
  trailingIcon,
  dotColor,
  isSelected = false,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const colors = useColors();
  const controlColor = useControlColor();
  const contentColor = isSelected ? 'invertedText' : 'text';
  return (
    <Touchable
      {...touchableProps}
      style={[styles.chip, { backgroundColor: isSelected ? colors.text : controlColor }, style]}
    >
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon icon={icon} size={16} color={contentColor} />}
      <Text color={contentColor} isEmphasized numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: RADII.capsule,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
});
