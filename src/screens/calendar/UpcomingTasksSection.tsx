import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Agenda } from '@/lib/repositories/agendaRepository';

import { openNewTaskForm } from './calendarRoutes';
import { TaskList } from './TaskList';
import { useAgenda } from './useAgenda';

const COLLAPSED_ROW_COUNT = 4;

function PlantTasks({ plantId, agenda }: { plantId: string; agenda: Agenda }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const occurrences = [...agenda.missed, ...agenda.upcoming].filter((occurrence) => occurrence.plantId === plantId);
  if (occurrences.length === 0) return <Text color="secondaryText">No watering, feeding or spraying planned yet.</Text>;

  const visibleOccurrences = isExpanded ? occurrences : occurrences.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = occurrences.length - visibleOccurrences.length;
  return (
    <>
      <TaskList occurrences={visibleOccurrences} plantNamesById={agenda.plantNamesById} showsDates />
      {hiddenCount > 0 && <TextButton label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />}
    </>
  );
}

/** Plant detail's section: the plant's missed tasks, then the next date of each of its tasks. */
export function UpcomingTasksSection({ plantId }: { plantId: string }): ReactElement {
  const { data: agenda, isError } = useAgenda();
  return (
    <Section
      title="Upcoming tasks"
      action={{ label: 'Add', accessibilityLabel: 'Add task', onPress: () => openNewTaskForm({ plantId }) }}
    >
      {agenda && <PlantTasks plantId={plantId} agenda={agenda} />}
      {isError && <Notice tone="error" message="The tasks did not load. Nothing was lost." />}
    </Section>
  );
}
