import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { DateField } from '@/components/forms/DateField';
import { createTextSchema } from '@/components/forms/fieldSchemas';
import { FormScreen } from '@/components/forms/FormScreen';
import { PlantField } from '@/components/forms/PlantField';
import { TextField } from '@/components/forms/TextField';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { attachmentsSchema, PhotosField } from '@/components/photos/PhotosField';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { MAX_TEXT_LENGTH } from '@/lib/domain/limits';
import { toAttachments } from '@/lib/domain/photos';
import type { Draft, JournalEntry } from '@/lib/domain/records';
import { saveJournalEntry } from '@/lib/repositories/journalRepository';
import { getRecord, listIds } from '@/lib/repositories/recordStorage';

const entryFormSchema = z
  .object({
    text: createTextSchema(MAX_TEXT_LENGTH),
    date: z.string(),
    plantId: z.string().nullable(),
    attachments: attachmentsSchema,
  })
  .refine(({ text, attachments }) => text !== '' || attachments.length > 0, {
    path: ['text'],
    error: 'Write something, or add a photo.',
  });

interface EntryFormProps {
  entry: Draft<JournalEntry>;
  isNew?: boolean;
}

function EntryForm({ entry, isNew = false }: EntryFormProps): ReactElement {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const today = useToday();
  const storedValues = { ...entry, attachments: toAttachments(entry.photoIds) };
  const form = useForm<z.input<typeof entryFormSchema>, z.output<typeof entryFormSchema>>({
    initialValues: storedValues,
    schema: entryFormSchema,
    async onSubmit({ fields, changedFields, completeSubmission }) {
      const draft = { ...storedValues, ...(isNew ? fields : changedFields) };
      // A link to a plant that sync has deleted would make the next cascade delete the entry's photos.
      const plant = draft.plantId === null ? null : await getRecord(database, 'plant', draft.plantId);
      await saveJournalEntry(database, photoStorage, { ...draft, plantId: plant?.id ?? null });
      completeSubmission();
    },
  });
  const { plantId, text, attachments } = form.values;
  const deletesPhotos = entry.plantId === null && entry.photoIds.some((id) => !listIds(attachments).includes(id));

  return (
    <FormScreen title={isNew ? 'Add entry' : 'Edit entry'} form={form} saveLabel="Save entry">
      <TextField
        label="Entry"
        placeholder="What happened in the patch?"
        multiline
        autoFocus={isNew}
        {...form.bindField('text')}
      />
      <PhotosField
        context={{ plantId, text: text === entry.text ? '' : text }}
        hint={deletesPhotos ? 'Saving deletes the photos that you removed.' : undefined}
        {...form.bindField('attachments')}
      />
      <DateField label="Date" maxDate={today} {...form.bindField('date')} />
      <PlantField {...form.bindField('plantId')} />
    </FormScreen>
  );
}

export function AddEntryScreen(): ReactElement {
  const { plantId } = useLocalSearchParams<{ plantId?: string }>();
  const [id] = useState(randomUUID);
  const date = useToday();
  const validPlantId = z.uuid().safeParse(plantId).data ?? null;
  return <EntryForm entry={{ id, plantId: validPlantId, date, text: '', photoIds: [], kind: 'note' }} isNew />;
}

export function EditEntryScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return (
    <RecordLoader query={useRecord('journalEntry', entryId)} title="Edit entry" exitButton="close">
      {(entry) => <EntryForm entry={entry} />}
    </RecordLoader>
  );
}
