import { router } from 'expo-router';
import { useState } from 'react';

import { requestDeletion } from '@/components/sheets/requestDeletion';
import { useAsyncAction, DELETE_FAILURE_MESSAGE, type AsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import type { FieldBinding } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { EstimatedMeasurement } from '@/lib/domain/estimate';
import { toAttachments, type PhotoAttachment } from '@/lib/domain/photos';
import { describeMeasurementDateError } from '@/lib/format/measurementDateError';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { saveMeasurement } from '@/lib/repositories/measurementRepository';
import { saveWithAttachments } from '@/lib/repositories/photoFiles';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { deleteRecords } from '@/lib/repositories/recordWrites';
import { useSettingsStore } from '@/stores/settingsStore';

import { confirmReplacement } from './measurementQuestions';
import { reviewDraft } from './reviewDraft';
import { describeEntryError } from './tapeEntries';
import { useMeasurementDraft, type MeasurementDraft } from './useMeasurementDraft';

export interface MeasurementForm {
  draft: MeasurementDraft;
  photosField: FieldBinding<PhotoAttachment[]>;
  /** Shown beside the save button, because an invalid row may be out of view. */
  errorSummary: string | undefined;
  /** Row errors show from the first save on. */
  isSubmitted: boolean;
  saveAction: AsyncAction<[]>;
  deleteAction: AsyncAction<[EstimatedMeasurement]>;
}

export function useMeasurementForm(
  { pumpkin, measurements }: PumpkinHistory,
  editedMeasurement: EstimatedMeasurement | undefined,
): MeasurementForm {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const draft = useMeasurementDraft(measurements, editedMeasurement);
  const [changedAttachments, setAttachments] = useState<PhotoAttachment[] | null>(null);
  const attachments = changedAttachments ?? toAttachments(editedMeasurement?.photoIds ?? []);
  const { leaveScreen, hasLeftScreen } = useLeaveGuard(draft.hasChanges || changedAttachments !== null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { date, source } = draft;
  const replacedMeasurement = measurements.find(
    (measurement) => measurement.date === date && measurement.id !== editedMeasurement?.id,
  );
  const dateError = describeMeasurementDateError({ date, source, pumpkin, replacedMeasurement, today }, formatter);

  function openPumpkinDetail(): void {
    router.dismissTo(`/pumpkins/${pumpkin.id}?isJustMeasured=true`);
  }

  const saveAction = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (hasLeftScreen() || dateError !== undefined) return;
    const lengths = await reviewDraft(draft, { editedMeasurement, formulaId, formatter });
    if (!lengths || !(await confirmReplacement(replacedMeasurement, formatter))) return;

    const confidence = source === 'photo' ? (editedMeasurement?.confidence ?? null) : null;
    const fields = { ...lengths, pumpkinId: pumpkin.id, date, source, confidence };
    const owner = { plantId: pumpkin.plantId, pumpkinId: pumpkin.id };
    await saveWithAttachments(database, { photoStorage, attachments, owner }, (transaction, photoIds) =>
      saveMeasurement(transaction, { ...fields, photoIds }, editedMeasurement?.id),
    );
    playSuccessHaptic();
    leaveScreen(editedMeasurement ? undefined : openPumpkinDetail);
  });

  const deleteAction = useAsyncAction(async (measurement: EstimatedMeasurement) => {
    const isConfirmed = await requestDeletion(
      'measurement',
      `${pumpkin.label} will have no measurement for ${formatter.formatRelativeDate(measurement.date)}.`,
    );
    if (!isConfirmed) return;
    await deleteRecords(database, 'measurement', [measurement.id]);
    leaveScreen();
  }, DELETE_FAILURE_MESSAGE);

  const photosField = { value: attachments, onChange: setAttachments };
  const hasInvalidRow = Object.values(draft.entries).some((entry) => describeEntryError(entry, formatter));
  const errorSummary = isSubmitted && hasInvalidRow ? 'Check the marked lengths.' : dateError;
  return { draft, photosField, errorSummary, isSubmitted, saveAction, deleteAction };
}
