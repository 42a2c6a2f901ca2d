import type { ReactElement } from 'react';

import { Field } from '@/components/forms/Field';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import type { FieldBinding } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { usePlants } from '@/hooks/usePlants';
import type { PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import { getWeightFormat } from '@/lib/format/pumpkinLabels';
import { joinDetails } from '@/lib/format/text';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { listCandidatePumpkins } from '@/lib/repositories/competitionRepository';
import { useSettingsStore } from '@/stores/settingsStore';

interface PumpkinChecklistProps extends FieldBinding<string[]> {
  seasonYear: number;
}

export function PumpkinChecklist({
  value: linkedIds,
  onChange,
  error,
  seasonYear,
}: PumpkinChecklistProps): ReactElement {
  const formatter = useFormatter();
  const plants = usePlants();
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const { data: candidates } = useLocalQuery(
    ['candidatePumpkins', seasonYear, linkedIds, formulaId],
    (database) => listCandidatePumpkins(database, seasonYear, linkedIds, formulaId),
    { keepsPreviousData: true },
  );

  function renderCandidate(summary: PumpkinSummary): ReactElement {
    const { pumpkin, weightLb } = summary;
    const isLinked = linkedIds.includes(pumpkin.id);
    const weightText = weightLb !== null && `${getWeightFormat(summary, formatter)(weightLb)} ${formatter.weightUnit}`;
    return (
      <Row
        key={pumpkin.id}
        role="checkbox"
        aria-checked={isLinked}
        title={pumpkin.label}
        subtitle={joinDetails([plants.find(({ id }) => id === pumpkin.plantId)?.name, weightText])}
        trailing={<CheckCircle isChecked={isLinked} />}
        onPress={() => {
          playSelectionHaptic();
          onChange(isLinked ? linkedIds.filter((id) => id !== pumpkin.id) : [...linkedIds, pumpkin.id]);
        }}
      />
    );
  }

  const hint = candidates?.length === 0 ? `None in ${seasonYear} yet. You can enter one later.` : undefined;
  return (
    <Field label="Pumpkins" hint={hint} error={error}>
      <List>{candidates?.map(renderCandidate)}</List>
    </Field>
  );
}
