import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecord';
import type { Plant } from '@/lib/domain/records';
import { saveRecords } from '@/lib/repositories/recordWrites';

import { PumpkinFields } from './PumpkinFields';
import { createPumpkinFormSchema, type PumpkinFormValues } from './pumpkinForm';

const INITIAL_VALUES: PumpkinFormValues = {
  label: '',
  pollinationDate: null,
  pollinatorLabel: '',
  vinePosition: '',
  goalWeight: '',
  status: 'growing',
};

function AddPumpkinForm({ plant }: { plant: Plant }): ReactElement {
  const database = useDatabase();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: createPumpkinFormSchema(useFormatter(), null),
    async onSubmit({ fields, completeSubmission }) {
      const id = randomUUID();
      await saveRecords(database, 'pumpkin', [
        { ...fields, id, plantId: plant.id, actualWeightLb: null, weighOffDate: null, resultType: null },
      ]);
      completeSubmission(() => router.replace(`/pumpkins/${id}`));
    },
  });

  return (
    <FormScreen title="Add pumpkin" subtitle={plant.name} form={form} saveLabel="Save pumpkin">
      <PumpkinFields form={form} isNew />
    </FormScreen>
  );
}

export function AddPumpkinScreen(): ReactElement {
  const { plantId } = useLocalSearchParams<{ plantId: string }>();
  return (
    <RecordLoader query={useRecord('plant', plantId)} title="Add pumpkin" exitButton="close">
      {(plant) => <AddPumpkinForm plant={plant} />}
    </RecordLoader>
  );
}
