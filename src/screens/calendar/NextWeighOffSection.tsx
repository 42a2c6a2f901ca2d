import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import type { LocalDate } from '@/lib/domain/records';
import { useNextWeighOff } from '@/screens/competitions/useCompetitions';

import { WeighOffRow } from './WeighOffRow';

/** Hidden while selectedDate is the weigh-off's own day, whose list already has the row. */
export function NextWeighOffSection({ selectedDate }: { selectedDate: LocalDate }): ReactElement | null {
  const weighOff = useNextWeighOff()?.competition;
  if (!weighOff || weighOff.date === selectedDate) return null;
  return (
    <Section title="Next weigh-off">
      <WeighOffRow weighOff={weighOff} />
    </Section>
  );
}
