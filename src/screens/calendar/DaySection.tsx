import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeedlingArtwork } from '@/components/illustrations/SeedlingArtwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider, List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalDate } from '@/lib/domain/records';
import type { DateFormatter } from '@/lib/format/dateFormatter';
import { capitalizeText } from '@/lib/format/text';
import type { CalendarMonth } from '@/lib/repositories/agendaRepository';

import { openNewTaskForm } from './calendarRoutes';
import { TaskList } from './TaskList';
import { WeighOffRow } from './WeighOffRow';

/** "Today, Aug 11" or "Fri, Aug 14" */
function formatDayTitle(date: LocalDate, { formatDate, formatRelativeDate, formatWeekday }: DateFormatter): string {
  const hasRelativeName = formatRelativeDate(date) !== formatDate(date);
  const dayName = hasRelativeName ? formatRelativeDate(date) : formatWeekday(date);
  return `${capitalizeText(dayName)}, ${formatDate(date)}`;
}

function EmptyDay({ date }: { date: LocalDate }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="value">Nothing planned</Text>
          <Text variant="caption" color="secondaryText">
            Plan watering, feeding or spraying, and get a reminder when it is time.
          </Text>
        </View>
        <SeedlingArtwork width={72} />
      </View>
      <Button label="Add task" icon={Plus} isCompact onPress={() => openNewTaskForm({ date })} />
    </Card>
  );
}

export function DaySection({ date, month }: { date: LocalDate; month: CalendarMonth }): ReactElement {
  const formatter = useFormatter();
  const occurrences = month.occurrences.filter((occurrence) => occurrence.date === date);
  const weighOffs = month.weighOffs.filter((weighOff) => weighOff.date === date);
  const doneCount = occurrences.filter(({ isDone }) => isDone).length;
  const hasTasks = occurrences.length > 0;
  const hasWeighOffs = weighOffs.length > 0;

  return (
    <Section
      title={formatDayTitle(date, formatter)}
      summary={hasTasks ? `${doneCount} of ${occurrences.length} done` : undefined}
    >
      <List>
        {weighOffs.map((weighOff) => (
          <WeighOffRow key={weighOff.id} weighOff={weighOff} />
        ))}
      </List>
      {hasWeighOffs && hasTasks && <Divider />}
      {hasTasks && <TaskList occurrences={occurrences} plantNamesById={month.plantNamesById} />}
      {!hasWeighOffs && !hasTasks && <EmptyDay date={date} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
