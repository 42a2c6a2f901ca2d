import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { LimitingFactor, PhotoEstimate } from '@/lib/api/generated/types.gen';
import { formatPercent } from '@/lib/format/formatPercent';

const MIN_HIGH_CONFIDENCE = 0.8;
const MIN_MEDIUM_CONFIDENCE = 0.5;

const ADVICE_BY_FACTOR: Record<LimitingFactor, string> = {
  single_view: 'Add an end-on photo, which shows how wide it is.',
  short_reference: 'Use a longer stick.',
  misplaced_reference: 'Stand the stick upright on the ground, beside the pumpkin’s middle.',
  too_close: 'Take the photo from a few steps further back.',
  unclear_outline: 'Move aside the leaves that cover its edge.',
  cut_off: 'Get the whole pumpkin into the photo and into the frame.',
  views_disagree: 'Check the markers in both photos, which give different heights.',
};

function getConfidenceLevel(confidence: number): string {
  if (confidence >= MIN_HIGH_CONFIDENCE) return 'High';
  return confidence >= MIN_MEDIUM_CONFIDENCE ? 'Medium' : 'Low';
}

export function ConfidenceCard({ estimate }: { estimate: PhotoEstimate }): ReactElement {
  const { confidence, limitingFactors } = estimate;
  return (
    <Card style={styles.card}>
      <View accessible role="heading" style={styles.row}>
        <Text variant="section" style={styles.text}>
          {getConfidenceLevel(confidence)} confidence
        </Text>
        <Text variant="section" color="accentText">
          {formatPercent(confidence)}
        </Text>
      </View>
      <ProgressBar fraction={confidence} />
      <Text variant="caption" color="secondaryText">
        {limitingFactors.length > 0 ? 'To raise it' : 'A good photo, though the tape is still more exact.'}
      </Text>
      {limitingFactors.map((factor) => (
        <View key={factor} style={styles.row}>
          <Icon icon={Lightbulb} size={18} color="accentText" />
          <Text style={styles.text}>{ADVICE_BY_FACTOR[factor]}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
