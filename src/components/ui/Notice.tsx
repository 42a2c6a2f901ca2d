import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import type { Colors } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';

type NoticeTone = 'info' | 'offline' | 'warning' | 'error';

const TONES: Record<NoticeTone, { icon: LucideIcon; color: keyof Colors; role?: 'alert' }> = {
  info: { icon: Info, color: 'secondaryText' },
  offline: { icon: CloudOff, color: 'secondaryText' },
  warning: { icon: TriangleAlert, color: 'warning', role: 'alert' },
  error: { icon: CircleAlert, color: 'destructive', role: 'alert' },
};

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
}

/** A caption with an icon. */
export function Notice({ message, tone = 'info' }: NoticeProps): ReactElement {
  const { icon, color, role } = TONES[tone];

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS !== 'ios' || role !== 'alert') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, role]);

  return (
    <View accessible role={role} aria-live="polite" style={styles.notice}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1 },
});
