import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string | null;
  /** Secondary text at the right. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has onPress. Pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} color="secondaryText" />,
  isDestructive = false,
  ...accessibilityProps
}: RowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} color={isDestructive ? 'destructive' : 'accentText'} /> : leading}
      <View style={styles.titles}>
        <Text fontSize={16} color={isDestructive ? 'destructive' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="secondaryText" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
});
