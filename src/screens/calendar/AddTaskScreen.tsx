import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { toLocalMinute } from '@/lib/domain/wallClock';
import { createTask } from '@/lib/repositories/careTaskRepository';
import { listPlants } from '@/lib/repositories/plantRepository';
import { showToast } from '@/stores/toastStore';

import { newTaskParamsSchema, type NewTaskParams } from './routeParams';
import { TaskFields } from './TaskFields';
import { getNewTaskValues, taskFormSchema } from './taskForm';

function AddTaskForm(params: NewTaskParams): ReactElement {
  const database = useDatabase();
  const { formatDateTime } = useFormatter();
  const [initialValues] = useState(() => getNewTaskValues(params, toLocalMinute(new Date())));
  const form = useForm({
    initialValues,
    schema: taskFormSchema,
    async onSubmit({ fields, completeSubmission }) {
      await createTask(database, randomUUID(), fields);
      showToast(`Task added for ${formatDateTime(fields.dueAt)}`);
      completeSubmission();
    },
  });

  return (
    <FormScreen title="Add task" form={form} saveLabel="Save task">
      <TaskFields form={form} />
    </FormScreen>
  );
}

export function AddTaskScreen(): ReactElement {
  const params = newTaskParamsSchema.parse(useLocalSearchParams());
  return (
    <RecordLoader query={useLocalQuery(['plants'], listPlants)} title="Add task" exitButton="close">
      {(plants) => <AddTaskForm {...params} plantId={plants.find(({ id }) => id === params.plantId)?.id} />}
    </RecordLoader>
  );
}
