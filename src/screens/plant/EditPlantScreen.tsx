import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { requestCascadeConfirmation } from '@/components/sheets/requestCascadeConfirmation';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecord';
import type { Plant } from '@/lib/domain/records';
import { countPlantDependents, deleteWithDependents } from '@/lib/repositories/deleteCascade';
import { updateWithMilestones } from '@/lib/repositories/milestoneRepository';
import { listPlantPumpkins } from '@/lib/repositories/pumpkinRepository';
import { updateRecord } from '@/lib/repositories/recordWrites';
import { useWithdrawalWarnings } from '@/screens/leaderboard/useWithdrawalWarnings';
import { selectSeason } from '@/stores/seasonStore';

import { PlantFields } from './PlantFields';
import { plantFormSchema, type PlantFormValues } from './plantForm';

function returnToGarden(): void {
  router.dismissTo('/');
}

function EditPlantForm({ plant }: { plant: Plant }): ReactElement {
  const database = useDatabase();
  const formatter = useFormatter();
  const { describeDeletion } = useWithdrawalWarnings();
  const initialValues: PlantFormValues = { ...plant, seedLabel: plant.seedLabel ?? '' };
  const form = useForm({
    initialValues,
    schema: plantFormSchema,
    async onSubmit({ changedFields, completeSubmission }) {
      await updateWithMilestones(database, plant.id, (transaction) =>
        updateRecord(transaction, 'plant', plant.id, changedFields),
      );
      if (changedFields.seasonYear !== undefined) selectSeason(changedFields.seasonYear);
      completeSubmission(returnToGarden);
    },
  });

  async function deletePlant(): Promise<void> {
    const counts = await countPlantDependents(database, plant.id);
    const pumpkins = await listPlantPumpkins(database, plant.id);
    const consequences = [
      describeDeletion(pumpkins),
      'Its tasks, journal entries and expenses stay, for the whole patch.',
    ];
    const options = { name: plant.name, confirmLabel: 'Delete plant', counts, consequences };
    if (!(await requestCascadeConfirmation(options, formatter))) return;
    await deleteWithDependents(database, 'plant', [plant.id]);
    form.leaveScreen(returnToGarden);
  }

  return (
    <FormScreen
      title="Edit plant"
      form={form}
      saveLabel="Save plant"
      deleteAction={{ label: 'Delete plant', onPress: deletePlant }}
    >
      <PlantFields form={form} />
    </FormScreen>
  );
}

export function EditPlantScreen(): ReactElement {
  const { plantId } = useLocalSearchParams<{ plantId: string }>();
  return (
    <RecordLoader query={useRecord('plant', plantId)} title="Edit plant" exitButton="close">
      {(plant) => <EditPlantForm plant={plant} />}
    </RecordLoader>
  );
}
