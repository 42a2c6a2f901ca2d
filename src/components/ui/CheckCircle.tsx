import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/useTheme';

import { Icon } from './Icon';

/** The mark of a checkbox or radio row. The row carries the role and the state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={18} color="onAccent" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    circle: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      borderWidth: 1,
      borderColor: colors.secondaryText,
    },
    checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  }),
);
