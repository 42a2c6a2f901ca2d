import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { updateSettings } from '@/stores/settingsStore';

import { ExactAlarmRow } from './ExactAlarmRow';
import { RemindersDisabledCard } from './RemindersDisabledCard';
import { useReminderAccess } from './useReminderAccess';

/** The notifications switch of Settings. */
export function NotificationsSection(): ReactElement {
  const { status, enableReminders } = useReminderAccess();

  function setNotificationsOn(isOn: boolean): void {
    if (isOn) void enableReminders();
    else updateSettings({ notificationsOn: false });
  }

  return (
    <Section title="Reminders">
      <SwitchRow
        title="Notifications"
        subtitle="Task reminders on this phone"
        icon={Bell}
        value={status !== 'switchedOff'}
        onChange={setNotificationsOn}
      />
      {status === 'blocked' && <RemindersDisabledCard />}
      <ExactAlarmRow />
    </Section>
  );
}
