import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';

import { TaskList } from './TaskList';
import { useAgenda } from './useAgenda';

export function MissedTasksSection(): ReactElement | null {
  const agenda = useAgenda().data;
  if (!agenda || agenda.missed.length === 0) return null;
  return (
    <Section title="From earlier days">
      <TaskList occurrences={agenda.missed} plantNamesById={agenda.plantNamesById} showsDates />
    </Section>
  );
}
