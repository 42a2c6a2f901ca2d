import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '@/theme/colors';
import { useControlColor } from '@/theme/useTheme';

import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  color?: keyof Colors;
}

export function IconCircle({ icon, color = 'accentText' }: IconCircleProps): ReactElement {
  const backgroundColor = useControlColor();
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
});
