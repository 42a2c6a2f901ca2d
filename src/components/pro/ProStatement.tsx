import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** The opening of the Pro hub: two large lines beside the pumpkin. */
export function ProStatement({ text }: { text: string }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.statement}>
      <Text fontSize={isNarrow ? 34 : 40} style={styles.text}>
        {text}
      </Text>
      <PumpkinArtwork width={isNarrow ? 76 : 84} />
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { flex: 1 },
});
