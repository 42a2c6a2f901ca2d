import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import * as z from 'zod';

import { createTextSchema } from '@/components/forms/fieldSchemas';
import { attachmentsSchema } from '@/components/photos/PhotosField';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm, type Form } from '@/hooks/useForm';
import { usePumpkinHistory } from '@/hooks/usePumpkinHistory';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { MAX_NOTE_LENGTH } from '@/lib/domain/limits';
import { findLinkedDate, type LinkedDate } from '@/lib/domain/linkedDate';
import { toAttachments } from '@/lib/domain/photos';
import { MILESTONE_TYPES, type MilestoneType } from '@/lib/domain/records';
import { getEventKey, PUMPKIN_MILESTONE_TYPES, suggestNextType } from '@/lib/domain/timeline';
import { saveMilestone, type Timeline } from '@/lib/repositories/milestoneRepository';
import { getRecord } from '@/lib/repositories/recordStorage';

const milestoneFormSchema = z
  .object({
    type: z.enum(MILESTONE_TYPES),
    date: z.string(),
    pumpkinId: z.string().nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH),
    attachments: attachmentsSchema,
  })
  .refine(({ type, note }) => type !== 'custom' || note !== '', { path: ['note'], error: 'Say what happened.' });

type MilestoneFormValues = z.input<typeof milestoneFormSchema>;

export type MilestoneParams = Partial<Record<'pumpkinId' | 'eventKey', string>>;

interface MilestoneForm {
  form: Form<MilestoneFormValues>;
  /** Null for a new milestone and for a derived event. */
  storedId: string | null;
  linkedDate: LinkedDate | null;
  changeType: (type: MilestoneType) => void;
}

export function useMilestoneForm({ plant, pumpkins, events }: Timeline, params: MilestoneParams): MilestoneForm {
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
  const initialValues: MilestoneFormValues = {
    type: initialType,
    date: event?.date ?? today,
    pumpkinId: event ? event.pumpkinId : getDefaultPumpkinId(initialType),
    note: event?.note ?? '',
    attachments: toAttachments(event?.photoIds ?? []),
  };
  const form: Form<MilestoneFormValues> = useForm({
    initialValues,
    schema: milestoneFormSchema,
    async onSubmit({ fields, changedFields, completeSubmission }) {
      const values = event ? { ...initialValues, ...changedFields } : fields;
      // A link to a pumpkin that sync has deleted would make the next cascade delete the milestone and its photos.
      const pumpkin = values.pumpkinId === null ? null : await getRecord(database, 'pumpkin', values.pumpkinId);
      const draft = { ...values, id: storedId ?? randomUUID(), plantId: plant.id, pumpkinId: pumpkin?.id ?? null };
      await saveMilestone(database, photoStorage, draft, linkedDate);
      completeSubmission();
    },
  });

  const { type, pumpkinId } = form.values;
  const history = usePumpkinHistory(pumpkinId ?? '').data;
  const firstMeasurementDate = history?.measurements[0]?.date;
  const linkedDate = findLinkedDate(type, event, { plant, pumpkin: history?.pumpkin, firstMeasurementDate, today });

  /** The pumpkin follows the type until the grower has chosen another one. */
  function changeType(nextType: MilestoneType): void {
    const hasDefaultPumpkin = pumpkinId === getDefaultPumpkinId(type);
    form.setValues({ type: nextType, pumpkinId: hasDefaultPumpkin ? getDefaultPumpkinId(nextType) : pumpkinId });
  }

  return { form, storedId, linkedDate, changeType };
}
