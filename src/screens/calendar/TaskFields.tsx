import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/calendar/TimeField';
import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { Field } from '@/components/forms/Field';
import { PlantField } from '@/components/forms/PlantField';
import { TextField } from '@/components/forms/TextField';
import { listOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Form } from '@/hooks/useForm';
import type { RepeatRule } from '@/lib/domain/records';
import { TASK_TYPE_LABELS } from '@/lib/format/taskLabels';

import { ReminderField } from './ReminderField';
import type { TaskFormValues } from './taskForm';
import { TASK_ICONS } from './taskIcons';

const TYPE_OPTIONS = listOptions(TASK_TYPE_LABELS).map((option) => ({ ...option, icon: TASK_ICONS[option.value] }));
const REPEAT_OPTIONS = listOptions<RepeatRule>({
  none: 'Never',
  daily: 'Daily',
  weekly: 'Weekly',
  everyN: 'Custom',
});

interface TaskFieldsProps {
  form: Form<TaskFormValues>;
  dateLabel?: string;
}

export function TaskFields({ form, dateLabel = 'Date' }: TaskFieldsProps): ReactElement {
  const { date, repeat } = form.values;
  return (
    <>
      <ChipField label="Task" options={TYPE_OPTIONS} {...form.bindField('type')} />
      <PlantField {...form.bindField('plantId')} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <DateField label={dateLabel} {...form.bindField('date')} />
        </View>
        <View style={styles.column}>
          <TimeField label="Time" {...form.bindField('time')} />
        </View>
      </View>
      <Field label="Repeat">
        <SegmentedControl label="Repeat" options={REPEAT_OPTIONS} {...form.bindField('repeat')} />
      </Field>
      {repeat !== 'none' && (
        <View style={styles.columns}>
          {repeat === 'everyN' && (
            <View style={styles.column}>
              <TextField
                label="Repeat every"
                unit="days"
                inputMode="numeric"
                selectTextOnFocus
                {...form.bindField('repeatN')}
              />
            </View>
          )}
          <View style={styles.column}>
            <DateField
              label="End date"
              placeholder="No end"
              minDate={date}
              {...form.bindField('repeatEndDate')}
              onClear={() => form.setValues({ repeatEndDate: null })}
            />
          </View>
        </View>
      )}
      <ReminderField form={form} />
      <TextField label="Note" placeholder="80 gal, or kelp, 2 oz" multiline {...form.bindField('note')} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
});
