import { useDeferredValue, type ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { useFormatter } from '@/hooks/useFormatter';
import { isOverdue, type TaskOccurrence } from '@/lib/domain/taskOccurrences';
import { getDatePart } from '@/lib/domain/wallClock';
import { describeOccurrence, getTaskTitle } from '@/lib/format/taskLabels';
import { capitalizeText } from '@/lib/format/text';

import { RemindersDisabledCard } from './RemindersDisabledCard';
import { TaskRow } from './TaskRow';
import { useCurrentMinute } from './useCurrentMinute';
import { useReminderAccess } from './useReminderAccess';

/** The later rows start below the fold, and mount in a background render. */
const INITIAL_ROW_COUNT = 3;

interface TaskListProps {
  occurrences: TaskOccurrence[];
  plantNamesById: Record<string, string>;
  /** For a list that spans several days. */
  showsDates?: boolean;
}

export function TaskList({ occurrences, plantNamesById, showsDates = false }: TaskListProps): ReactElement {
  const { formatDateTime, formatTime } = useFormatter();
  const formatDueAt = showsDates ? formatDateTime : formatTime;
  const now = useCurrentMinute();
  const today = getDatePart(now);
  const { isDisabled } = useReminderAccess();
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  function hasDisabledReminder({ task, date, isDone }: TaskOccurrence): boolean {
    return isDisabled && task.reminder && !isDone && date >= today;
  }

  return (
    <>
      <List>
        {occurrences.slice(0, rowCount).map((occurrence) => (
          <TaskRow
            key={occurrence.key}
            occurrence={occurrence}
            title={getTaskTitle(occurrence, plantNamesById)}
            details={describeOccurrence(occurrence, capitalizeText(formatDueAt(occurrence.dueAt)))}
            isOverdue={isOverdue(occurrence, now)}
            isReminderDisabled={hasDisabledReminder(occurrence)}
          />
        ))}
      </List>
      {occurrences.some(hasDisabledReminder) && <RemindersDisabledCard />}
    </>
  );
}
