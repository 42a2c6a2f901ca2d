import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { createTextSchema } from '@/components/forms/fieldSchemas';
import { FormScreen } from '@/components/forms/FormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { attachmentsSchema, PhotosField } from '@/components/photos/PhotosField';
import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { MAX_NOTE_LENGTH } from '@/lib/domain/limits';
import { toAttachments } from '@/lib/domain/photos';
import { MILESTONE_TYPES, type MilestoneType } from '@/lib/domain/records';
import { getEventKey, PUMPKIN_MILESTONE_TYPES, suggestNextType } from '@/lib/domain/timeline';
import { saveMilestone, type Timeline } from '@/lib/repositories/milestoneRepository';
import { deleteRecords } from '@/lib/repositories/recordWrites';

import { MILESTONE_DISPLAY } from './milestoneTypes';
import { useTimeline } from './useTimeline';

const TYPE_OPTIONS = MILESTONE_TYPES.map((type) => ({ value: type, label: MILESTONE_DISPLAY[type].label }));

const milestoneFormSchema = z
  .object({
    type: z.enum(MILESTONE_TYPES),
    date: z.string(),
    pumpkinId: z.string().nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH),
    attachments: attachmentsSchema,
  })
  .refine(({ type, note }) => type !== 'custom' || note !== '', { path: ['note'], error: 'Say what happened.' });

function MilestoneForm({ plant, pumpkins, events }: Timeline): ReactElement {
  const params = useLocalSearchParams<{ pumpkinId?: string; eventKey?: string }>();
  const database = useDatabase();
  const { photoStorage } = useServices();
  const today = useToday();
  const event = events.find((candidate) => getEventKey(candidate) === params.eventKey);
  // Read once: deleting removes the event while the form is still on screen.
  const [storedId] = useState(event?.id ?? null);

  function getDefaultPumpkinId(type: MilestoneType): string | null {
    const openedPumpkin = pumpkins.find(({ id }) => id === params.pumpkinId);
    const growingPumpkin = pumpkins.find(({ status }) => status === 'growing');
    if (PUMPKIN_MILESTONE_TYPES.includes(type)) return (openedPumpkin ?? growingPumpkin ?? pumpkins[0])?.id ?? null;
    return type === 'custom' && openedPumpkin ? openedPumpkin.id : null;
  }

  const initialType = event?.type ?? suggestNextType(events);
  const initialValues: z.input<typeof milestoneFormSchema> = {
    type: initialType,
    date: event?.date ?? today,
    pumpkinId: event ? event.pumpkinId : getDefaultPumpkinId(initialType),
    note: event?.note ?? '',
    attachments: toAttachments(event?.photoIds ?? []),
  };
  const form = useForm({
    initialValues,
    schema: milestoneFormSchema,
    async onSubmit({ fields, changedFields, finish }) {
      const values = event ? { ...initialValues, ...changedFields } : fields;
      await saveMilestone(database, photoStorage, { ...values, id: storedId ?? randomUUID(), plantId: plant.id });
      finish();
    },
  });
  const { type, pumpkinId, note } = form.values;

  /** The pumpkin follows the type until the grower has chosen another one. */
  function changeType(nextType: MilestoneType): void {
    const hasDefaultPumpkin = pumpkinId === getDefaultPumpkinId(type);
    form.setValues({ type: nextType, pumpkinId: hasDefaultPumpkin ? getDefaultPumpkinId(nextType) : pumpkinId });
  }

  async function deleteMilestone(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this milestone?',
      message: 'Any photos stay in the plant’s gallery. You cannot undo this.',
      confirmLabel: 'Delete milestone',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecords(database, 'milestone', [id]);
    form.leaveScreen();
  }

  const pumpkinOptions = pumpkins.map(({ id, label }) => ({ value: id, label }));
  return (
    <FormScreen
      title={params.eventKey === undefined ? 'Add milestone' : 'Edit milestone'}
      subtitle={plant.name}
      form={form}
      saveLabel="Save milestone"
      deleteAction={
        storedId === null ? undefined : { label: 'Delete milestone', onPress: () => deleteMilestone(storedId) }
      }
    >
      <ChipField label="Milestone" options={TYPE_OPTIONS} value={type} onChange={changeType} />
      <DateField label="Date" {...form.bindField('date')} />
      {pumpkins.length > 0 && (
        <SelectField
          label="Pumpkin"
          options={[{ value: null, label: 'Whole plant' }, ...pumpkinOptions]}
          {...form.bindField('pumpkinId')}
        />
      )}
      <TextField
        label="Note"
        placeholder={type === 'custom' ? 'Hoop house came off' : 'Anything worth remembering'}
        hint={type === 'custom' ? 'The first line names the milestone.' : undefined}
        multiline
        {...form.bindField('note')}
      />
      <PhotosField context={{ plantId: plant.id, pumpkinId, text: note }} {...form.bindField('attachments')} />
    </FormScreen>
  );
}

/** Adds a milestone, or edits the event that the eventKey parameter names. Saving a derived event stores it. */
export function MilestoneScreen(): ReactElement {
  const { plantId, pumpkinId } = useLocalSearchParams<{ plantId: string; pumpkinId?: string }>();
  return (
    <RecordLoader query={useTimeline(plantId, pumpkinId)} title="Milestone" exitButton="close">
      {(timeline) => <MilestoneForm {...timeline} />}
    </RecordLoader>
  );
}
