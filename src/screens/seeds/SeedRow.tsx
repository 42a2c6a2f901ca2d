import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { MAX_SEED_QUANTITY } from '@/lib/domain/limits';
import type { Seed } from '@/lib/domain/records';
import { joinDetails } from '@/lib/format/text';
import { changeSeedQuantity } from '@/lib/repositories/seedRepository';
import { showToast } from '@/stores/toastStore';

export const SeedRow = memo(function SeedRow({ seed }: { seed: Seed }): ReactElement {
  const database = useDatabase();
  // Unlike useAsyncAction, a mutation also runs the taps that arrive while an earlier one is being saved.
  const quantityChange = useMutation({
    mutationFn: (step: number) => changeSeedQuantity(database, seed.id, step),
    onError: () => showToast(SAVE_FAILURE_MESSAGE, 'error'),
  });
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Row
          title={seed.label}
          subtitle={joinDetails([seed.source, seed.year?.toString()])}
          trailing={null}
          onPress={() => router.navigate(`/seeds/${seed.id}`)}
        />
      </View>
      <Stepper
        label={seed.label}
        value={seed.quantity}
        minimum={0}
        maximum={MAX_SEED_QUANTITY}
        onStep={quantityChange.mutate}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  details: { flex: 1 },
});
