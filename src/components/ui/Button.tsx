import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Colors } from '@/theme/colors';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { fill: keyof Colors; content: keyof Colors }> = {
  primary: { fill: 'text', content: 'invertedText' },
  secondary: { fill: 'cardControl', content: 'text' },
  destructive: { fill: 'cardControl', content: 'destructive' },
};

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isPending = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      {...touchableProps}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isPending && <Icon icon={icon} color={content} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'body' : 'button'} color={content} isEmphasized align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.capsule,
  },
  compact: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
});
