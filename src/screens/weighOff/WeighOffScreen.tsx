import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { listOptions } from '@/components/ui/option';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { Pumpkin, ResultType } from '@/lib/domain/records';
import { findLastEstimate, getResultType } from '@/lib/domain/weighOff';
import { RESULT_TYPE_LABELS } from '@/lib/format/pumpkinLabels';
import { joinSentences } from '@/lib/format/text';
import { updateWithMilestones } from '@/lib/repositories/milestoneRepository';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { updateRecord } from '@/lib/repositories/recordWrites';
import { useWithdrawalWarnings } from '@/screens/leaderboard/useWithdrawalWarnings';

import { createWeighOffFormSchema } from './weighOffForm';

const RESULT_TYPE_HINTS: Record<ResultType, string> = {
  official: 'Judged sound and weighed at a weigh-off.',
  exhibition: 'Weighed at a weigh-off, outside the competition.',
  damaged: 'Split, holed or soft, so it does not place.',
  unofficial: 'Weighed on a scale of your own.',
};

function WeighOffForm({ pumpkin, measurements }: PumpkinHistory): ReactElement {
  const database = useDatabase();
  const formatter = useFormatter();
  const today = useToday();
  const { confirmChanges, describeDeletion } = useWithdrawalWarnings();
  // A competition opens this form with its date, and shows the result itself.
  const competitionDate = z.iso.date().safeParse(useLocalSearchParams().competitionDate).data;
  const defaultDate = competitionDate !== undefined && competitionDate < today ? competitionDate : today;
  const form = useForm({
    initialValues: {
      actualWeight: pumpkin.actualWeightLb === null ? '' : formatter.formatScaleWeight(pumpkin.actualWeightLb),
      weighOffDate: pumpkin.weighOffDate ?? defaultDate,
      resultType: getResultType(pumpkin),
    },
    schema: createWeighOffFormSchema(formatter, measurements.at(-1)?.date),
    async onSubmit({ fields: { weighOffDate, resultType }, changedFields, completeSubmission }) {
      // The date and the result type open with defaults, so they are stored even when untouched.
      const changes: Partial<Pumpkin> = { ...changedFields, weighOffDate, resultType, status: 'weighed' };
      if (!(await confirmChanges(pumpkin, changes))) return;
      await updateWithMilestones(database, pumpkin.plantId, (transaction) =>
        updateRecord(transaction, 'pumpkin', pumpkin.id, changes),
      );
      if (competitionDate === undefined) completeSubmission(() => router.dismissTo(`/pumpkins/${pumpkin.id}/result`));
      else completeSubmission();
    },
  });

  async function deleteWeighOff(): Promise<void> {
    const sentences = [
      `${pumpkin.label} goes back to picked, and keeps its measurements.`,
      describeDeletion([pumpkin]),
    ];
    const isConfirmed = await requestDeletion('weigh-off', joinSentences(sentences));
    if (!isConfirmed) return;
    await updateRecord(database, 'pumpkin', pumpkin.id, {
      status: 'picked',
      actualWeightLb: null,
      weighOffDate: null,
      resultType: null,
    });
    form.leaveScreen(() => router.dismissTo(`/pumpkins/${pumpkin.id}`));
  }

  const { formatWeight, formatRelativeDate, weightUnit } = formatter;
  const lastEstimate = findLastEstimate(measurements, null);
  const estimateHint = lastEstimate
    ? `Last estimate: ${formatWeight(lastEstimate.estWeightLb)} ${weightUnit}, ${formatRelativeDate(lastEstimate.date)}.`
    : undefined;

  return (
    <FormScreen
      title="Record weigh-off"
      subtitle={pumpkin.label}
      form={form}
      saveLabel="Save weigh-off"
      deleteAction={
        pumpkin.actualWeightLb === null ? undefined : { label: 'Delete weigh-off', onPress: deleteWeighOff }
      }
    >
      <TextField
        label="Weight on the scale"
        hint={estimateHint}
        placeholder="0"
        unit={weightUnit}
        inputMode="decimal"
        fontSize={64}
        autoFocus={pumpkin.actualWeightLb === null}
        style={styles.weight}
        {...form.bindField('actualWeight')}
      />
      <DateField label="Date" minDate={pumpkin.pollinationDate} maxDate={today} {...form.bindField('weighOffDate')} />
      <ChipField
        label="Result"
        hint={RESULT_TYPE_HINTS[form.values.resultType]}
        options={listOptions(RESULT_TYPE_LABELS)}
        {...form.bindField('resultType')}
      />
    </FormScreen>
  );
}

export function WeighOffScreen(): ReactElement {
  return <PumpkinLoader title="Record weigh-off" exitButton="close" component={WeighOffForm} />;
}

const styles = StyleSheet.create({
  weight: { height: 104 },
});
