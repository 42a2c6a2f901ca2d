import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useReminderAccess, type ReminderStatus } from './useReminderAccess';

const TEXTS_BY_STATUS: Partial<Record<ReminderStatus, { message: string; buttonLabel: string }>> = {
  switchedOff: {
    message: 'Notifications are switched off in Settings, so you get no reminders.',
    buttonLabel: 'Turn on notifications',
  },
  requestable: { message: 'Overtop needs your permission to send reminders.', buttonLabel: 'Allow notifications' },
  blocked: {
    message: 'Your phone blocks notifications from Overtop, so you get no reminders.',
    buttonLabel: 'Open phone settings',
  },
};

/** Says why reminders cannot fire, with the action that fixes it. Renders nothing while they can. */
export function RemindersDisabledCard(): ReactElement | null {
  const { status, enableReminders } = useReminderAccess();
  const texts = TEXTS_BY_STATUS[status];
  if (!texts) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <Icon icon={BellOff} color="warning" />
        <Text aria-live="polite" style={styles.message}>
          {texts.message}
        </Text>
      </View>
      <Button label={texts.buttonLabel} variant="secondary" isCompact onPress={enableReminders} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
