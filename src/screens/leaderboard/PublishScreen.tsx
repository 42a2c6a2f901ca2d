import { useQueryClient } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { createRequiredTextSchema } from '@/components/forms/fieldSchemas';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { useForm } from '@/hooks/useForm';
import { recordEntryChange } from '@/hooks/usePublishedEntries';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useServices } from '@/hooks/useServices';
import { useSyncScheduler } from '@/hooks/useSyncScheduler';
import { useToday } from '@/hooks/useToday';
import { describeApiError } from '@/lib/api/apiError';
import { publishEntry } from '@/lib/api/leaderboardApi';
import { findPumpkinCompetition } from '@/lib/domain/competitions';
import { getResultSeasonYear } from '@/lib/domain/leaderboard';
import { MAX_DISPLAY_NAME_LENGTH, MAX_LABEL_LENGTH } from '@/lib/domain/limits';
import { getScaleWeightLb } from '@/lib/domain/pumpkinSummary';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useCompetitions } from '@/screens/competitions/useCompetitions';
import { selectSeason } from '@/stores/seasonStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { PublicDetailsCard, type PublicDetails } from './PublicDetailsCard';

const TITLE = 'Publish result';

const publishFormSchema = z.object({
  growerDisplayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter the name that other growers will see.'),
  competitionName: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Enter where it was weighed.'),
});

function PublishForm({ eventName, ...details }: PublicDetails & { eventName: string }): ReactElement {
  const { pumpkin, weightLb, seasonYear } = details;
  const { api } = useServices();
  const { syncRecords } = useSyncScheduler();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireAccount = useRequireAccount();
  const displayName = useSettingsStore((settings) => settings.displayName);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const form = useForm({
    initialValues: { growerDisplayName: displayName, competitionName: eventName },
    schema: publishFormSchema,
    async onSubmit({ fields, finish }) {
      setFailureMessage(null);
      if (!(await requireAccount())) return;
      try {
        // The server publishes only what matches its own copy of the pumpkin.
        await syncRecords();
        const request = { ...fields, pumpkinId: pumpkin.id, pumpkinLabel: pumpkin.label, weightLb, seasonYear };
        recordEntryChange(queryClient, pumpkin.id, await publishEntry(api, request));
      } catch (error) {
        return setFailureMessage(describeApiError(error, ['entry_rejected', 'pro_required']));
      }
      if (displayName === '') updateSettings({ displayName: fields.growerDisplayName });
      // The grower may have closed the form while the request was running.
      if (!navigation.isFocused()) return;
      selectSeason(seasonYear);
      finish(() => router.replace('/leaderboard'));
    },
  });

  return (
    <FormScreen title={TITLE} form={{ ...form, errorSummary: form.errorSummary ?? failureMessage }} saveLabel="Publish">
      <PublicDetailsCard {...details} />
      <TextField
        label="Display name"
        placeholder="Your name, or your patch's"
        autoCapitalize="words"
        {...form.bindField('growerDisplayName')}
      />
      <TextField
        label="Event name"
        placeholder="Valley Harvest Fair"
        hint="Use the event's own name, so that its results are listed together."
        autoCapitalize="words"
        {...form.bindField('competitionName')}
      />
    </FormScreen>
  );
}

function PublishablePumpkin({ pumpkin, plant }: PumpkinHistory): ReactElement {
  const { competitionId } = useLocalSearchParams<{ competitionId?: string }>();
  const query = useCompetitions();
  const today = useToday();
  const weightLb = getScaleWeightLb(pumpkin);
  if (weightLb === null) return <Redirect href={`/pumpkins/${pumpkin.id}/weigh-off`} />;

  const details = { pumpkin, weightLb, seasonYear: getResultSeasonYear(pumpkin, plant) };
  return (
    <RecordLoader query={query} title={TITLE} exitButton="close">
      {(competitions) => {
        const competition =
          competitions.find(({ id }) => id === competitionId) ??
          findPumpkinCompetition(competitions, pumpkin.id, pumpkin.weighOffDate ?? today);
        return <PublishForm {...details} eventName={competition?.name ?? ''} />;
      }}
    </RecordLoader>
  );
}

export function PublishScreen(): ReactElement {
  return <PumpkinLoader title={TITLE} exitButton="close" component={PublishablePumpkin} />;
}
