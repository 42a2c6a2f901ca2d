import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import type { CareTask } from '@/lib/domain/records';
import { getDatePart } from '@/lib/domain/wallClock';
import { deleteOccurrence, deleteSeries, updateTask } from '@/lib/repositories/careTaskRepository';

import { TaskFields } from './TaskFields';
import { getStoredTaskValues, getTaskChanges, taskFormSchema } from './taskForm';

function EditTaskForm({ task }: { task: CareTask }): ReactElement {
  const database = useDatabase();
  const today = useToday();
  const isSeries = task.repeat !== 'none';
  const startDate = getDatePart(task.dueAt);
  const [initialValues] = useState(() => getStoredTaskValues(task, today));
  const form = useForm({
    initialValues,
    schema: taskFormSchema,
    async onSubmit({ fields, changedFields, completeSubmission }) {
      const changes = getTaskChanges({ task, initialDate: initialValues.date, fields, changedFields });
      await updateTask(database, task.id, changes);
      completeSubmission();
    },
  });

  async function deleteTask(): Promise<void> {
    const message = isSeries ? 'This deletes all its repeats. Days you marked done stay.' : 'You cannot undo this.';
    if (!(await requestDeletion('task', message))) return;
    if (isSeries) await deleteSeries(database, task.id);
    else await deleteOccurrence(database, task.id, startDate);
    form.leaveScreen();
  }

  return (
    <FormScreen
      title="Edit task"
      subtitle={isSeries ? 'Done days stay as they are' : undefined}
      form={form}
      saveLabel="Save task"
      deleteAction={{ label: 'Delete task', onPress: deleteTask }}
    >
      <TaskFields form={form} dateLabel={initialValues.date === startDate ? 'Date' : 'Next date'} />
    </FormScreen>
  );
}

export function EditTaskScreen(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <RecordLoader query={useRecord('careTask', taskId)} title="Edit task" exitButton="close">
      {(task) => <EditTaskForm task={task} />}
    </RecordLoader>
  );
}
