import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { DateField } from '@/components/forms/DateField';
import { createRequiredTextSchema, createTextSchema } from '@/components/forms/fieldSchemas';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { getYear } from '@/lib/domain/dates';
import { MAX_COMPETITION_PUMPKIN_COUNT, MAX_LABEL_LENGTH } from '@/lib/domain/limits';
import type { Competition } from '@/lib/domain/records';
import { deleteRecords, saveRecords, updateRecord } from '@/lib/repositories/recordWrites';

import { PumpkinChecklist } from './PumpkinChecklist';

/** The form, and the detail screen under it. */
const COMPETITION_SCREEN_COUNT = 2;

const competitionFormSchema = z.object({
  name: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Enter the name of the event.'),
  date: z.string().nullable().pipe(z.string('Choose the day of the weigh-off.')),
  place: createTextSchema(MAX_LABEL_LENGTH),
  pumpkinIds: z
    .array(z.string())
    .max(MAX_COMPETITION_PUMPKIN_COUNT, `Choose up to ${MAX_COMPETITION_PUMPKIN_COUNT} pumpkins.`),
});

type CompetitionFormValues = z.input<typeof competitionFormSchema>;

function CompetitionForm({ competition }: { competition: Competition | null }): ReactElement {
  const database = useDatabase();
  const today = useToday();
  const initialValues: CompetitionFormValues = competition ?? { name: '', date: null, place: '', pumpkinIds: [] };
  const form = useForm({
    initialValues,
    schema: competitionFormSchema,
    async onSubmit({ fields, changedFields, completeSubmission }) {
      if (competition) await updateRecord(database, 'competition', competition.id, changedFields);
      else await saveRecords(database, 'competition', [{ ...fields, id: randomUUID() }]);
      completeSubmission();
    },
  });

  async function deleteCompetition({ id }: Competition): Promise<void> {
    const isConfirmed = await requestDeletion(
      'competition',
      'Its pumpkins keep their weights and their places on the leaderboard. You cannot undo this.',
    );
    if (!isConfirmed) return;
    await deleteRecords(database, 'competition', [id]);
    form.leaveScreen(() => router.dismiss(COMPETITION_SCREEN_COUNT));
  }

  return (
    <FormScreen
      title={competition ? 'Edit competition' : 'Add competition'}
      form={form}
      saveLabel="Save competition"
      deleteAction={
        competition ? { label: 'Delete competition', onPress: () => deleteCompetition(competition) } : undefined
      }
    >
      <TextField
        label="Event name"
        placeholder="Valley Harvest Fair"
        autoCapitalize="words"
        autoFocus={!competition}
        {...form.bindField('name')}
      />
      <DateField label="Date" {...form.bindField('date')} />
      <TextField label="Place" placeholder="Town or fairground" autoCapitalize="words" {...form.bindField('place')} />
      <PumpkinChecklist seasonYear={getYear(form.values.date ?? today)} {...form.bindField('pumpkinIds')} />
    </FormScreen>
  );
}

export function AddCompetitionScreen(): ReactElement {
  return <CompetitionForm competition={null} />;
}

export function EditCompetitionScreen(): ReactElement {
  const { competitionId } = useLocalSearchParams<{ competitionId: string }>();
  return (
    <RecordLoader query={useRecord('competition', competitionId)} title="Edit competition" exitButton="close">
      {(competition) => <CompetitionForm competition={competition} />}
    </RecordLoader>
  );
}
