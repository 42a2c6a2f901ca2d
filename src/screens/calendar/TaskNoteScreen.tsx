import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listOccurrences, type TaskOccurrence } from '@/lib/domain/taskOccurrences';
import { getTaskTitle } from '@/lib/format/taskLabels';
import { getCarePlan, setOccurrenceNote } from '@/lib/repositories/careTaskRepository';

import { calendarParamsSchema } from './routeParams';
import { taskNoteFormSchema } from './taskForm';

function TaskNoteForm({ occurrence, title }: { occurrence: TaskOccurrence; title: string }): ReactElement {
  const database = useDatabase();
  const { formatDate, formatRelativeDate } = useFormatter();
  const { task, date, note } = occurrence;
  const form = useForm({
    initialValues: { note },
    schema: taskNoteFormSchema,
    async onSubmit({ changedFields, completeSubmission }) {
      if (changedFields.note !== undefined) await setOccurrenceNote(database, task.id, date, changedFields.note);
      completeSubmission();
    },
  });

  return (
    <FormScreen title={`Note for ${formatRelativeDate(date)}`} subtitle={title} form={form} saveLabel="Save note">
      <TextField
        label="Note"
        placeholder="3 oz today"
        hint={task.repeat === 'none' ? undefined : `Only for ${formatDate(date)}. The other days keep their note.`}
        multiline
        autoFocus
        {...form.bindField('note')}
      />
    </FormScreen>
  );
}

export function TaskNoteScreen(): ReactElement {
  const params = useLocalSearchParams<{ taskId: string }>();
  const { date } = calendarParamsSchema.parse(params);
  const query = useLocalQuery(['taskOccurrence', params.taskId, date], async (database) => {
    if (date === undefined) return null;
    const { records, plantNamesById } = await getCarePlan(database, date, date);
    const occurrence = listOccurrences(records, date, date).find(({ task }) => task.id === params.taskId);
    return occurrence ? { occurrence, title: getTaskTitle(occurrence, plantNamesById) } : null;
  });
  return (
    <RecordLoader query={query} title="Note" exitButton="close">
      {(formProps) => <TaskNoteForm {...formProps} />}
    </RecordLoader>
  );
}
