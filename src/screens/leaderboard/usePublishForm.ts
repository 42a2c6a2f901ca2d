import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';

import { createRequiredTextSchema } from '@/components/forms/fieldSchemas';
import { useForm, type Form, type SubmittedForm } from '@/hooks/useForm';
import { recordEntryChange, resetLeaderboardQueries } from '@/hooks/usePublishedEntries';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useServices } from '@/hooks/useServices';
import { useSyncScheduler } from '@/hooks/useSyncScheduler';
import { describeApiError } from '@/lib/api/apiError';
import { publishEntry } from '@/lib/api/leaderboardApi';
import { MAX_DISPLAY_NAME_LENGTH, MAX_LABEL_LENGTH } from '@/lib/domain/limits';
import { selectSeason } from '@/stores/seasonStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import type { PublicDetails } from './PublicDetailsCard';

const publishFormSchema = z.object({
  growerDisplayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter the name that other growers will see.'),
  competitionName: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Enter where it was weighed.'),
});

type PublishFields = z.infer<typeof publishFormSchema>;

export function usePublishForm(
  { pumpkin, weightLb, seasonYear }: PublicDetails,
  eventName: string,
): Form<PublishFields> {
  const { api } = useServices();
  const { syncRecords } = useSyncScheduler();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireAccount = useRequireAccount();
  const displayName = useSettingsStore((settings) => settings.displayName);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  /** The grower can close the form during either request. */
  async function syncAndPublishEntry({ fields, completeSubmission }: SubmittedForm<PublishFields>): Promise<void> {
    // The server publishes only what matches its own copy of the pumpkin.
    await syncRecords();
    if (!navigation.isFocused()) return;

    const request = { ...fields, pumpkinId: pumpkin.id, pumpkinLabel: pumpkin.label, weightLb, seasonYear };
    recordEntryChange(queryClient, pumpkin.id, await publishEntry(api, request));
    if (displayName === '') updateSettings({ displayName: fields.growerDisplayName });
    if (!navigation.isFocused()) return;

    selectSeason(seasonYear);
    completeSubmission(() => router.replace('/leaderboard'));
  }

  const form = useForm({
    initialValues: { growerDisplayName: displayName, competitionName: eventName },
    schema: publishFormSchema,
    async onSubmit(submittedForm) {
      setFailureMessage(null);
      if (!(await requireAccount())) return;
      try {
        await syncAndPublishEntry(submittedForm);
      } catch (error) {
        // If only the response was lost, the entry is public.
        resetLeaderboardQueries(queryClient);
        setFailureMessage(describeApiError(error, ['entry_rejected', 'pro_required']));
      }
    },
  });

  return { ...form, errorSummary: form.errorSummary ?? failureMessage };
}
