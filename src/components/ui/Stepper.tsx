import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/platform/haptics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onStep: (step: 1 | -1) => void;
}

export function Stepper({ label, value, minimum, maximum, onStep }: StepperProps): ReactElement {
  function applyStep(step: 1 | -1): void {
    playSelectionHaptic();
    onStep(step);
  }

  return (
    <View style={styles.stepper}>
      <IconButton icon={Minus} label={`Decrease ${label}`} disabled={value <= minimum} onPress={() => applyStep(-1)} />
      <Text variant="value" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton icon={Plus} label={`Increase ${label}`} disabled={value >= maximum} onPress={() => applyStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { minWidth: 32 },
});
