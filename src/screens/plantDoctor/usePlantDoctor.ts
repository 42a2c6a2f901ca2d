import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import * as z from 'zod';

import { useAiRequest, type AiRequestProgress } from '@/components/ai/useAiRequest';
import { createTextSchema } from '@/components/forms/fieldSchemas';
import { attachmentsSchema } from '@/components/photos/PhotosField';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm, type Form } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { diagnosePlant, MAX_SYMPTOM_TEXT_LENGTH, type DiagnosisInput } from '@/lib/api/aiApi';
import type { DiagnosisResult } from '@/lib/api/generated/types.gen';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { saveJournalEntry } from '@/lib/repositories/journalRepository';

import { formatJournalText } from './diagnosisText';

const doctorFormSchema = z.object({
  attachments: attachmentsSchema.min(1, 'Add at least one photo of a leaf or the vine.'),
  text: createTextSchema(MAX_SYMPTOM_TEXT_LENGTH),
});

interface DiagnosisReport {
  result: DiagnosisResult;
  input: DiagnosisInput;
}

interface PlantDoctor {
  form: Form<DiagnosisInput>;
  request: AiRequestProgress;
  report: DiagnosisReport | null;
  /** Runs when the result arrives. Run it again after a failure. */
  saveAction: AsyncAction<[DiagnosisReport]>;
  isSaved: boolean;
}

export function usePlantDoctor(plantId: string): PlantDoctor {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const today = useToday();
  const [entryId] = useState(randomUUID);
  const [report, setReport] = useState<DiagnosisReport | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const saveAction = useAsyncAction(async ({ result, input }: DiagnosisReport) => {
    await saveJournalEntry(database, photoStorage, {
      id: entryId,
      plantId,
      date: today,
      kind: 'diagnosis',
      text: formatJournalText(result, input.text),
      attachments: input.attachments,
    });
    playSuccessHaptic();
    setIsSaved(true);
  });

  const request = useAiRequest(diagnosePlant, (result, input) => {
    setReport({ result, input });
    void saveAction.runAction({ result, input });
  });

  const form = useForm<DiagnosisInput, DiagnosisInput>({
    initialValues: { attachments: [], text: '' },
    schema: doctorFormSchema,
    isSaved,
    onSubmit: ({ fields }) => request.sendRequest(fields),
  });

  return { form, request, report, saveAction, isSaved };
}
