import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

import { useReminderAccess } from './useReminderAccess';

/** expo-notifications cannot read whether exact alarms are allowed, so the row stays after the grower allows them. */
export function ExactAlarmRow(): ReactElement | null {
  const { openExactAlarmSettings } = useServices().notifications;
  const { status } = useReminderAccess();
  const openAction = useAsyncAction(
    async () => openExactAlarmSettings?.(),
    "Could not open it. Search for “Alarms & reminders” in your phone's settings.",
  );
  if (!openExactAlarmSettings || status !== 'granted') return null;
  return (
    <Row
      icon={AlarmClock}
      title="Reminders on the minute"
      subtitle="They can come late unless you allow “Alarms & reminders” for Overtop."
      onPress={openAction.runAction}
    />
  );
}
