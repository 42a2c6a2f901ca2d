import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Colors } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: keyof Colors;
}

export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
});
