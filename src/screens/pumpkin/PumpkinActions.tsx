import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ActionTile, TileRow } from '@/components/ui/Tiles';
import { getScaleWeightLb } from '@/lib/domain/pumpkinSummary';
import type { Pumpkin } from '@/lib/domain/records';

export function PumpkinActions({ pumpkin }: { pumpkin: Pumpkin }): ReactElement {
  const isWeighed = getScaleWeightLb(pumpkin) !== null;

  function openScreen(routeName: string): void {
    router.navigate(`/pumpkins/${pumpkin.id}/${routeName}`);
  }

  const measureAction = { label: 'Add measurement', icon: Plus, onPress: () => openScreen('measure') };
  const weighOffAction = { label: 'Record weigh-off', icon: Weight, onPress: () => openScreen('weigh-off') };
  const resultAction = { label: 'Weigh-off result', icon: Trophy, onPress: () => openScreen('result') };
  return (
    <View style={styles.actions}>
      <Button {...(isWeighed ? resultAction : measureAction)} />
      <TileRow>
        <ActionTile label="Chart" icon={ChartLine} onPress={() => openScreen('chart')} />
        <ActionTile label="Photo estimate" icon={Camera} onPress={() => openScreen('photo-estimate')} />
        <ActionTile {...(isWeighed ? measureAction : weighOffAction)} />
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
