import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '@/theme/colors';
import { RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

type BadgeTone = 'neutral' | 'accent' | 'warning';

const TONE_COLORS: Record<BadgeTone, { fill: keyof Colors; content: keyof Colors }> = {
  neutral: { fill: 'control', content: 'secondaryText' },
  accent: { fill: 'accentTint', content: 'accentText' },
  warning: { fill: 'control', content: 'warning' },
};

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: BadgeTone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const colors = useColors();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={12} color={content} />}
      <Text variant="tab" color={content} isEmphasized>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.capsule,
  },
});
