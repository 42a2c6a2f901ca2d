import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { requestChoice } from '@/components/sheets/requestChoice';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import type { TaskOccurrence } from '@/lib/domain/taskOccurrences';
import { describeOccurrence } from '@/lib/format/taskLabels';
import { capitalizeText } from '@/lib/format/text';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { deleteOccurrence, deleteSeries, toggleOccurrenceDone } from '@/lib/repositories/careTaskRepository';

import { requestDeletionScope } from './deletionQuestions';

interface OccurrenceActions {
  toggleTaskDone: () => Promise<void>;
  confirmAndDeleteTask: () => Promise<void>;
  showOptions: () => Promise<void>;
}

export function useOccurrenceActions(occurrence: TaskOccurrence, title: string): OccurrenceActions {
  const database = useDatabase();
  const formatter = useFormatter();
  const { task, date } = occurrence;

  const toggleAction = useAsyncAction(async () => {
    playSelectionHaptic();
    await toggleOccurrenceDone(database, task.id, date);
  });

  const deleteAction = useAsyncAction(async () => {
    const scope = await requestDeletionScope(occurrence, title, formatter);
    if (scope === 'occurrence') await deleteOccurrence(database, task.id, date);
    if (scope === 'series') await deleteSeries(database, task.id);
  }, DELETE_FAILURE_MESSAGE);

  async function showOptions(): Promise<void> {
    const option = await requestChoice<'note' | 'edit' | 'delete'>({
      title,
      message: describeOccurrence(occurrence, capitalizeText(formatter.formatDateTime(occurrence.dueAt))),
      options: [
        { value: 'note', label: `Note for ${formatter.formatRelativeDate(date)}`, icon: StickyNote },
        { value: 'edit', label: 'Edit task', icon: Pencil },
        { value: 'delete', label: 'Delete', icon: Trash2 },
      ],
    });
    if (option === 'note') router.navigate(`/tasks/${task.id}/note?date=${date}`);
    if (option === 'edit') router.navigate(`/tasks/${task.id}/edit`);
    if (option === 'delete') await deleteAction.runAction();
  }

  return { toggleTaskDone: toggleAction.runAction, confirmAndDeleteTask: deleteAction.runAction, showOptions };
}
