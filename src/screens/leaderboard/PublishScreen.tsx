import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { useToday } from '@/hooks/useToday';
import { findPumpkinCompetition } from '@/lib/domain/competitions';
import { getResultSeasonYear } from '@/lib/domain/leaderboard';
import { getScaleWeightLb } from '@/lib/domain/pumpkinSummary';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useCompetitions } from '@/screens/competitions/useCompetitions';

import { PublicDetailsCard, type PublicDetails } from './PublicDetailsCard';
import { usePublishForm } from './usePublishForm';

const TITLE = 'Publish result';

function PublishForm({ eventName, ...details }: PublicDetails & { eventName: string }): ReactElement {
  const form = usePublishForm(details, eventName);
  return (
    <FormScreen title={TITLE} form={form} saveLabel="Publish">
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
