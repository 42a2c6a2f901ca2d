import { router } from 'expo-router';
import Bean from 'lucide-react-native/icons/bean';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { requestSearchedChoice } from '@/components/sheets/requestSearchedChoice';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import type { Option } from '@/components/ui/option';
import type { Seed } from '@/lib/domain/records';
import { searchSeeds } from '@/lib/domain/seeds';
import { joinDetails } from '@/lib/format/text';
import { useIsPro } from '@/stores/entitlementStore';

import { SEED_LABEL_HINT } from './SeedForm';
import { useSeeds } from './useSeeds';

interface SeedLink {
  seedLabel: string;
  seedId: string | null;
}

interface SeedLabelFieldProps extends SeedLink {
  onChange: (link: SeedLink) => void;
  error?: string;
  /** Only a new plant takes a seed from the inventory. */
  isNewPlant: boolean;
}

function toSeedOption(seed: Seed): Option<Seed> {
  const quantityText = seed.quantity === 0 ? 'None left' : `${seed.quantity} on hand`;
  return { value: seed, label: seed.label, description: joinDetails([quantityText, seed.source]) };
}

/** A plant's seed label, typed or picked from the inventory. Typing drops the link to the inventory. */
export function SeedLabelField({ seedLabel, seedId, onChange, error, isNewPlant }: SeedLabelFieldProps): ReactElement {
  const isPro = useIsPro();
  const query = useSeeds();
  const [initialSeedId] = useState(seedId);
  const linkedSeed = query.data?.find(({ id }) => id === seedId);

  async function pickSeed(): Promise<void> {
    const seeds = query.data ?? (await query.refetch()).data ?? [];
    // The inventory's route shows the Pro offer or the way to add a first seed, whichever is missing.
    if (!isPro || seeds.length === 0) return router.navigate('/seeds');
    const seed = await requestSearchedChoice('Your seeds', {
      searchLabel: 'Search seeds',
      searchOptions: (searchText) => searchSeeds(seeds, searchText).map(toSeedOption),
    });
    if (seed) onChange({ seedLabel: seed.label, seedId: seed.id });
  }

  function getHint(): string {
    if (!linkedSeed) return SEED_LABEL_HINT;
    if (!isNewPlant || linkedSeed.quantity === 0) return 'Linked to your inventory.';
    return `Saving takes one from your inventory, of ${linkedSeed.quantity} on hand.`;
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Seed label"
        placeholder="2145 McMullen"
        hint={getHint()}
        error={error}
        autoCorrect={false}
        value={seedLabel}
        onChange={(text) => onChange({ seedLabel: text, seedId: null })}
      />
      {linkedSeed?.quantity === 0 && seedId !== initialSeedId && (
        <Notice
          tone="warning"
          message="You have none of this seed on hand. You can still link it; the count stays at 0."
        />
      )}
      <Chip label="Pick from inventory" icon={Bean} onPress={pickSeed} style={styles.chip} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  chip: { alignSelf: 'flex-start' },
});
