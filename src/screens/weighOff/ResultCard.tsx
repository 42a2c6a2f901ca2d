import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { HeroNumber } from '@/components/ui/HeroNumber';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { COLORS } from '@/theme/colors';
import { RADII } from '@/theme/tokens';
import { ColorSchemeContext } from '@/theme/useTheme';

const GRADIENT_COLORS = ['#ffd6a0', '#ffab5c'] as const;

interface ResultCardProps {
  label: string;
  weightLb: number;
  badge: string | null;
  differencePercent: number | null;
}

/** The card is orange in both themes, so its content always uses the light theme. */
export function ResultCard({ label, weightLb, badge, differencePercent }: ResultCardProps): ReactElement {
  const { formatScaleWeight, formatWeighOffDifference, weightUnit } = useFormatter();
  return (
    <ColorSchemeContext value="light">
      <LinearGradient colors={GRADIENT_COLORS} start={{ x: 0.7, y: 0 }} end={{ x: 0.3, y: 1 }} style={styles.card}>
        <View style={styles.line}>
          <Text variant="section">{label}</Text>
          {badge !== null && (
            <View style={styles.badge}>
              <Text variant="caption" color="invertedText" isEmphasized>
                {badge}
              </Text>
            </View>
          )}
        </View>
        <HeroNumber text={formatScaleWeight(weightLb)} />
        <View style={styles.line}>
          <Text>{weightUnit} on the scale</Text>
          {differencePercent !== null && (
            <Text variant="section" isEmphasized>
              {formatWeighOffDifference(differencePercent)}
            </Text>
          )}
        </View>
        <View style={styles.artwork}>
          <PumpkinArtwork width={240} />
        </View>
      </LinearGradient>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: RADII.card, backgroundColor: GRADIENT_COLORS[1] },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 10, backgroundColor: COLORS.light.text },
  artwork: { alignItems: 'center', marginTop: 20 },
});
