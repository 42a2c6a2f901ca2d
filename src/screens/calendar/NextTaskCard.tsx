import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { isOverdue, type TaskOccurrence } from '@/lib/domain/taskOccurrences';
import { getTaskTitle } from '@/lib/format/taskLabels';
import { capitalizeText, joinDetails } from '@/lib/format/text';

import { openCalendarDay } from './calendarRoutes';
import { TASK_ICONS } from './taskIcons';
import { useAgenda } from './useAgenda';
import { useCurrentMinute } from './useCurrentMinute';
import { useOccurrenceActions } from './useOccurrenceActions';

interface TaskCardProps {
  occurrence: TaskOccurrence;
  title: string;
  otherOpenCount: number;
}

function TaskCard({ occurrence, title, otherOpenCount }: TaskCardProps): ReactElement {
  const { formatCount, formatDateTime } = useFormatter();
  const today = useToday();
  const now = useCurrentMinute();
  const { toggleTaskDone } = useOccurrenceActions(occurrence, title);
  const dueText = joinDetails([
    capitalizeText(formatDateTime(occurrence.dueAt)),
    otherOpenCount > 0 && `and ${formatCount(otherOpenCount, 'more task')}`,
  ]);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openCalendarDay(today)} style={styles.link}>
        <Icon icon={TASK_ICONS[occurrence.type]} color="accentText" />
        <View style={styles.texts}>
          <Text numberOfLines={2}>{title}</Text>
          <Text variant="caption" color="secondaryText">
            {isOverdue(occurrence, now) && (
              <Text variant="caption" color="warning" isInline>
                {'Overdue. '}
              </Text>
            )}
            {occurrence.isDone ? 'All done for today' : dueText}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={occurrence.isDone}
        aria-label={title}
        onPress={toggleTaskDone}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={occurrence.isDone} />
      </Touchable>
    </Card>
  );
}

/** The Garden's card: today's first open task, else a missed one, else the last done one, which can still be undone. */
export function NextTaskCard(): ReactElement | null {
  const today = useToday();
  const agenda = useAgenda().data;
  if (!agenda) return null;

  const occurrences = [...agenda.upcoming.filter(({ date }) => date === today), ...agenda.missed];
  const [firstOpen, ...otherOpen] = occurrences.filter(({ isDone }) => !isDone);
  const occurrence = firstOpen ?? occurrences.at(-1);
  if (!occurrence) return null;
  return (
    <TaskCard
      occurrence={occurrence}
      title={getTaskTitle(occurrence, agenda.plantNamesById)}
      otherOpenCount={otherOpen.length}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 13, paddingLeft: 18 },
  texts: { flex: 1 },
  checkbox: { justifyContent: 'center', paddingLeft: 12, paddingRight: 16 },
});
