import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { Text } from '@/components/ui/Text';

const MIN_FULL_SIZE_WIDTH = 375;

/** The opening of the Pro hub: two large lines beside the pumpkin. */
export function ProStatement({ text }: { text: string }): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  return (
    <View style={styles.statement}>
      <Text variant={isNarrow ? 'headline' : 'statement'} style={styles.text}>
        {text}
      </Text>
      <PumpkinArtwork width={isNarrow ? 76 : 92} />
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { flex: 1 },
});
