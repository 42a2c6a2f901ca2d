import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Form } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDateAndTime } from '@/lib/domain/wallClock';

import { ExactAlarmRow } from './ExactAlarmRow';
import { RemindersDisabledCard } from './RemindersDisabledCard';
import type { TaskFormValues } from './taskForm';
import { useCurrentMinute } from './useCurrentMinute';
import { useReminderAccess } from './useReminderAccess';

export function ReminderField({ form }: { form: Form<TaskFormValues> }): ReactElement {
  const { formatTime } = useFormatter();
  const now = useCurrentMinute();
  const { status, enableReminders } = useReminderAccess();
  const { date, time, repeat, reminder } = form.values;
  const dueAt = joinDateAndTime(date, time);
  const hasTimePassed = repeat === 'none' && dueAt <= now;

  function setReminder(isOn: boolean): void {
    form.setValues({ reminder: isOn });
    if (isOn && status === 'requestable') void enableReminders();
  }

  return (
    <View>
      <SwitchRow
        title="Remind me"
        subtitle={`At ${formatTime(dueAt)}`}
        icon={Bell}
        value={reminder}
        onChange={setReminder}
      />
      {reminder && hasTimePassed && (
        <Notice tone="warning" message="This time has passed. Choose a later one to get a reminder." />
      )}
      {reminder && !hasTimePassed && (
        <>
          <RemindersDisabledCard />
          <ExactAlarmRow />
        </>
      )}
    </View>
  );
}
