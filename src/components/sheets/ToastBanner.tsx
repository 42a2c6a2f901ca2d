import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { hideToast, type Toast } from '@/stores/toastStore';
import { PAGE_MARGIN, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

const VISIBLE_DURATIONS_MS = { success: 3000, error: 6000 };

export function ToastBanner({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + 8;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View accessible role="alert" style={[styles.banner, { top }]}>
      <Icon icon={toast.tone === 'error' ? CircleAlert : CircleCheck} color="invertedText" />
      <Text color="invertedText" style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    banner: {
      position: 'absolute',
      left: PAGE_MARGIN,
      right: PAGE_MARGIN,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: 16,
      borderRadius: RADII.tile,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
    message: { flex: 1 },
  }),
);
