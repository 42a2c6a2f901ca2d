import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useControlColor } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
}

export function IconButton({ icon, label, style, ...touchableProps }: IconButtonProps): ReactElement {
  const backgroundColor = useControlColor();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, { backgroundColor }, style]}>
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
});
