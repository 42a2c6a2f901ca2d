import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/lib/domain/records';
import { findNextWeighOff } from '@/lib/repositories/plannedWeighOffs';

import { WeighOffRow } from './WeighOffRow';

/** Hidden while selectedDate is the weigh-off's own day, whose list already has the row. */
export function NextWeighOffSection({ selectedDate }: { selectedDate: LocalDate }): ReactElement | null {
  const today = useToday();
  const weighOff = useLocalQuery(['nextPlannedWeighOff', today], (database) => findNextWeighOff(database, today)).data;
  if (!weighOff || weighOff.date === selectedDate) return null;
  return (
    <Section title="Next weigh-off">
      <WeighOffRow weighOff={weighOff} />
    </Section>
  );
}
