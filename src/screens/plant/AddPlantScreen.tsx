import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useSelectedSeason } from '@/hooks/useSeason';
import { createPlant } from '@/lib/repositories/plantRepository';
import { selectSeason } from '@/stores/seasonStore';

import { PlantFields } from './PlantFields';
import { plantFormSchema, type PlantFormValues } from './plantForm';

export function AddPlantScreen(): ReactElement {
  const database = useDatabase();
  const seasonYear = useSelectedSeason();
  const initialValues: PlantFormValues = {
    name: '',
    seasonYear,
    seedLabel: '',
    seedId: null,
    sowDate: null,
    transplantDate: null,
    notes: '',
  };
  const form = useForm({
    initialValues,
    schema: plantFormSchema,
    async onSubmit({ fields, completeSubmission }) {
      await createPlant(database, { ...fields, id: randomUUID() });
      if (fields.seasonYear !== seasonYear) selectSeason(fields.seasonYear);
      completeSubmission();
    },
  });

  return (
    <FormScreen title="Add plant" form={form} saveLabel="Save plant">
      <PlantFields form={form} isNew />
    </FormScreen>
  );
}
