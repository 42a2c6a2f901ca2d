import type { TaskType } from '@/lib/domain/records';
import { getIntervalDays, type Recurrence } from '@/lib/domain/recurrence';
import type { TaskOccurrence } from '@/lib/domain/taskOccurrences';

import { joinDetails } from './text';

export const TASK_TYPE_LABELS: Record<TaskType, string> = {
  water: 'Water',
  fertilize: 'Fertilize',
  spray: 'Spray',
  prune: 'Prune',
  other: 'Other',
};

/** "Water North plot", or "Water" for the whole patch. */
export function getTaskTitle(
  { type, plantId }: Pick<TaskOccurrence, 'type' | 'plantId'>,
  plantNamesById: Record<string, string>,
): string {
  const plantName = plantId === null ? undefined : plantNamesById[plantId];
  if (type === 'other') return `Tend ${plantName ?? 'the patch'}`;
  return plantName === undefined ? TASK_TYPE_LABELS[type] : `${TASK_TYPE_LABELS[type]} ${plantName}`;
}

/** "daily", "weekly" or "every 3 days"; null for a task that does not repeat. */
export function describeRepeat(task: Recurrence): string | null {
  const intervalDays = getIntervalDays(task);
  if (intervalDays === null) return null;
  if (task.repeat === 'weekly') return 'weekly';
  return intervalDays === 1 ? 'daily' : `every ${intervalDays} days`;
}

/** "6:00 PM, every 2 days. 80 gal", where dueText is "6:00 PM". */
export function describeOccurrence({ task, note }: TaskOccurrence, dueText: string): string {
  const schedule = joinDetails([dueText, describeRepeat(task)]);
  // Some locales end a time with a full stop: "6:00 p.m."
  return note === '' ? schedule : `${schedule.replace(/\.$/, '')}. ${note}`;
}
