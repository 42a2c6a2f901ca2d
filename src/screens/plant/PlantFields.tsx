import type { ReactElement } from 'react';

import { DateField } from '@/components/forms/DateField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import type { Form } from '@/hooks/useForm';
import { useSeasonOptions } from '@/hooks/useSeason';
import { SeedLabelField } from '@/screens/seeds/SeedLabelField';

import type { PlantFormValues } from './plantForm';

interface PlantFieldsProps {
  form: Form<PlantFormValues>;
  isNew?: boolean;
}

export function PlantFields({ form, isNew = false }: PlantFieldsProps): ReactElement {
  return (
    <>
      <TextField label="Name" placeholder="North plot" autoFocus={isNew} {...form.bindField('name')} />
      <SeedLabelField
        seedLabel={form.values.seedLabel}
        seedId={form.values.seedId}
        error={form.bindField('seedLabel').error}
        isNewPlant={isNew}
        onChange={form.setValues}
      />
      <SelectField label="Season" options={useSeasonOptions()} {...form.bindField('seasonYear')} />
      <DateField label="Sow date" {...form.bindField('sowDate')} onClear={() => form.setValues({ sowDate: null })} />
      <DateField
        label="Transplant date"
        {...form.bindField('transplantDate')}
        onClear={() => form.setValues({ transplantDate: null })}
      />
      <TextField label="Notes" placeholder="Soil, cover, plans for the season" multiline {...form.bindField('notes')} />
    </>
  );
}
