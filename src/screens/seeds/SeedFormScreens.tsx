import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { useRecord } from '@/hooks/useRecord';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';

import { SeedForm } from './SeedForm';
import { useHarvestedSeed } from './useHarvestedSeed';

export function AddSeedScreen(): ReactElement {
  const [id] = useState(() => randomUUID());
  return <SeedForm seed={{ id, label: '', quantity: 1, source: '', year: null, notes: '' }} isNew />;
}

export function EditSeedScreen(): ReactElement {
  const { seedId } = useLocalSearchParams<{ seedId: string }>();
  return (
    <RecordLoader query={useRecord('seed', seedId)} title="Edit seed" exitButton="close">
      {(seed) => <SeedForm seed={seed} />}
    </RecordLoader>
  );
}

function HarvestedSeedForm({ pumpkin, plant }: PumpkinHistory): ReactElement {
  return (
    <RecordLoader query={useHarvestedSeed(pumpkin, plant)} title="Add seed" exitButton="close">
      {(harvestedSeed) => <SeedForm {...harvestedSeed} />}
    </RecordLoader>
  );
}

export function SaveSeedsScreen(): ReactElement {
  return <PumpkinLoader title="Add seed" exitButton="close" component={HarvestedSeedForm} />;
}
