import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { requestChoice } from '@/components/sheets/requestChoice';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import type { TaskOccurrence } from '@/lib/domain/taskOccurrences';
import type { DateFormatter } from '@/lib/format/dateFormatter';
import { describeRepeat } from '@/lib/format/taskLabels';
import { playWarningHaptic } from '@/lib/platform/haptics';

type DeletionScope = 'occurrence' | 'series';

/** Resolves with undefined when the grower keeps the task. */
export async function requestDeletionScope(
  { task, date }: TaskOccurrence,
  title: string,
  { formatDate }: DateFormatter,
): Promise<DeletionScope | undefined> {
  const repeatText = describeRepeat(task);
  if (repeatText === null) {
    const isConfirmed = await requestDeletion('task', `${title}, ${formatDate(date)}. You cannot undo this.`);
    return isConfirmed ? 'occurrence' : undefined;
  }

  const scope = await requestChoice<DeletionScope>({
    title: 'Delete this or all?',
    message: `“${title}” repeats ${repeatText}.`,
    options: [
      { value: 'occurrence', label: 'Only this one', description: `Skips ${formatDate(date)}`, icon: CalendarX },
      { value: 'series', label: 'All of them', description: 'Days you marked done stay', icon: Trash2 },
    ],
  });
  if (scope !== undefined) playWarningHaptic();
  return scope;
}
