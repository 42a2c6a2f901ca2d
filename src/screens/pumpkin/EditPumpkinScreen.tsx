import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { requestCascadeConfirmation } from '@/components/sheets/requestCascadeConfirmation';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { countPumpkinDependents, deleteWithDependents } from '@/lib/repositories/deleteCascade';
import { updateWithMilestones } from '@/lib/repositories/milestoneRepository';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { updateRecord } from '@/lib/repositories/recordWrites';
import { useWithdrawalWarnings } from '@/screens/leaderboard/useWithdrawalWarnings';

import { PumpkinFields } from './PumpkinFields';
import { createPumpkinFormSchema } from './pumpkinForm';

function openPlantOverGarden(plantId: string): void {
  router.dismissTo('/');
  router.push(`/plants/${plantId}`);
}

function EditPumpkinForm({ pumpkin, plant, measurements }: PumpkinHistory): ReactElement {
  const database = useDatabase();
  const formatter = useFormatter();
  const { confirmChanges, describeDeletion } = useWithdrawalWarnings();
  const form = useForm({
    initialValues: {
      label: pumpkin.label,
      pollinationDate: pumpkin.pollinationDate,
      pollinatorLabel: pumpkin.pollinatorLabel ?? '',
      vinePosition: pumpkin.vinePosition ?? '',
      goalWeight: pumpkin.goalWeightLb === null ? '' : formatter.formatScaleWeight(pumpkin.goalWeightLb),
      status: pumpkin.status,
    },
    schema: createPumpkinFormSchema(formatter, measurements[0]?.date ?? pumpkin.weighOffDate),
    async onSubmit({ changedFields, completeSubmission }) {
      if (!(await confirmChanges(pumpkin, changedFields))) return;
      await updateWithMilestones(database, plant.id, (transaction) =>
        updateRecord(transaction, 'pumpkin', pumpkin.id, changedFields),
      );
      completeSubmission();
    },
  });

  async function deletePumpkin(): Promise<void> {
    const counts = await countPumpkinDependents(database, pumpkin.id);
    const consequences = [describeDeletion([pumpkin])];
    const options = { name: pumpkin.label, confirmLabel: 'Delete pumpkin', counts, consequences };
    if (!(await requestCascadeConfirmation(options, formatter))) return;
    await deleteWithDependents(database, 'pumpkin', [pumpkin.id]);
    form.leaveScreen(() => openPlantOverGarden(plant.id));
  }

  return (
    <FormScreen
      title="Edit pumpkin"
      subtitle={plant.name}
      form={form}
      saveLabel="Save pumpkin"
      deleteAction={{ label: 'Delete pumpkin', onPress: deletePumpkin }}
    >
      <PumpkinFields form={form} />
    </FormScreen>
  );
}

export function EditPumpkinScreen(): ReactElement {
  return <PumpkinLoader title="Edit pumpkin" exitButton="close" component={EditPumpkinForm} />;
}
