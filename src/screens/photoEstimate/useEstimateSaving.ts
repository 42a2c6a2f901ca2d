import { router } from 'expo-router';
import { useState } from 'react';

import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import type { FieldBinding } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { PhotoEstimateInput } from '@/lib/api/aiApi';
import type { PhotoEstimate } from '@/lib/api/generated/types.gen';
import { getPhotoDate } from '@/lib/domain/photos';
import type { LocalDate, TapeLengths } from '@/lib/domain/records';
import { describeMeasurementDateError } from '@/lib/format/measurementDateError';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { saveMeasurement } from '@/lib/repositories/measurementRepository';
import { saveWithAttachments } from '@/lib/repositories/photoFiles';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { confirmReplacement } from '@/screens/measurement/measurementQuestions';

export interface EstimateReport {
  estimate: PhotoEstimate;
  input: PhotoEstimateInput;
}

export interface EstimateSaving {
  dateField: FieldBinding<LocalDate>;
  saveAction: AsyncAction<[]>;
}

export function toTapeLengths({ cc, ss, st }: PhotoEstimate): TapeLengths {
  return { ccIn: cc, ssIn: ss, stIn: st };
}

export function useEstimateSaving(
  { pumpkin, measurements }: PumpkinHistory,
  { estimate, input: { sideView, endView } }: EstimateReport,
  { leaveScreen, hasLeftScreen }: LeaveGuard,
): EstimateSaving {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const [date, setDate] = useState(getPhotoDate(sideView.picked));

  const replacedMeasurement = measurements.find((measurement) => measurement.date === date);
  const dateError = describeMeasurementDateError(
    { date, source: 'photo', pumpkin, replacedMeasurement, today },
    formatter,
  );

  const saveAction = useAsyncAction(async () => {
    if (hasLeftScreen() || !(await confirmReplacement(replacedMeasurement, formatter))) return;

    const fields = { ...toTapeLengths(estimate), pumpkinId: pumpkin.id, date, confidence: estimate.confidence };
    const attachments = endView ? [sideView, endView] : [sideView];
    const owner = { plantId: pumpkin.plantId, pumpkinId: pumpkin.id };
    await saveWithAttachments(database, { photoStorage, attachments, owner }, (transaction, photoIds) =>
      saveMeasurement(transaction, { ...fields, source: 'photo', photoIds }),
    );
    playSuccessHaptic();
    leaveScreen(() => router.dismissTo(`/pumpkins/${pumpkin.id}`));
  });

  return { dateField: { value: date, onChange: setDate, error: dateError }, saveAction };
}
