import type { ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import type { Draft, Seed } from '@/lib/domain/records';
import { deleteWithDependents } from '@/lib/repositories/deleteCascade';
import { saveRecords, updateRecord } from '@/lib/repositories/recordWrites';

import { seedFormSchema } from './seedFormSchema';

export const SEED_LABEL_HINT = "Usually the parent's weight, its grower and the year.";

interface SeedFormProps {
  seed: Draft<Seed>;
  isNew?: boolean;
}

export function SeedForm({ seed, isNew = false }: SeedFormProps): ReactElement {
  const database = useDatabase();
  const form = useForm({
    initialValues: { ...seed, quantity: String(seed.quantity), year: String(seed.year ?? '') },
    schema: seedFormSchema,
    async onSubmit({ fields, changedFields, completeSubmission }) {
      if (isNew) await saveRecords(database, 'seed', [{ ...fields, id: seed.id }]);
      else await updateRecord(database, 'seed', seed.id, changedFields);
      completeSubmission();
    },
  });

  async function deleteSeed(): Promise<void> {
    const isConfirmed = await requestDeletion(
      'seed',
      'Plants grown from it keep their seed label. You cannot undo this.',
    );
    if (!isConfirmed) return;
    await deleteWithDependents(database, 'seed', [seed.id]);
    form.leaveScreen();
  }

  return (
    <FormScreen
      title={isNew ? 'Add seed' : 'Edit seed'}
      form={form}
      saveLabel="Save seed"
      deleteAction={isNew ? undefined : { label: 'Delete seed', onPress: deleteSeed }}
    >
      <TextField
        label="Label"
        placeholder="2145 McMullen"
        hint={SEED_LABEL_HINT}
        autoCorrect={false}
        autoFocus={seed.label === ''}
        {...form.bindField('label')}
      />
      <TextField
        label="Quantity"
        unit="on hand"
        inputMode="numeric"
        selectTextOnFocus
        {...form.bindField('quantity')}
      />
      <TextField label="Source" placeholder="Club auction, or a swap" {...form.bindField('source')} />
      <TextField label="Year" placeholder="When its pumpkin grew" inputMode="numeric" {...form.bindField('year')} />
      <TextField label="Notes" placeholder="The cross, and what it has grown" multiline {...form.bindField('notes')} />
    </FormScreen>
  );
}
