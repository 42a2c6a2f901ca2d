import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Diagnosis } from '@/lib/api/generated/types.gen';
import { formatPercent } from '@/lib/format/formatPercent';
import { FONT_SIZES } from '@/theme/typography';

import { formatDiagnosis, UNCERTAIN_TITLE } from './diagnosisText';

/** A longer name, such as "Plectosporium blight", would break inside a word or take three lines. */
const MAX_STATEMENT_LENGTH = 17;
const NARROW_FONT_SCALE = 0.8;

export function DiagnosisHero({ diagnosis }: { diagnosis: Diagnosis }): ReactElement {
  const { issue, likelihood, signs } = diagnosis;
  const regularFontSize = issue.length > MAX_STATEMENT_LENGTH ? FONT_SIZES.headline : FONT_SIZES.statement;
  const fontSize = useIsNarrowWindow() ? regularFontSize * NARROW_FONT_SCALE : regularFontSize;
  return (
    <>
      <View accessible role="heading" aria-label={`Most likely: ${formatDiagnosis(diagnosis)}`}>
        <Text variant="caption" color="secondaryText">
          Most likely
        </Text>
        <View style={styles.statement}>
          <Text fontSize={fontSize} maxFontSizeMultiplier={1} style={styles.issue}>
            {issue}
          </Text>
          <Text fontSize={fontSize} maxFontSizeMultiplier={1} color="accentText">
            {formatPercent(likelihood)}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={likelihood} />
      <Text color="secondaryText">{signs}</Text>
    </>
  );
}

export function UncertainHero(): ReactElement {
  return (
    <View style={styles.uncertain}>
      <Text role="heading" variant="statement">
        {UNCERTAIN_TITLE}
      </Text>
      <Text color="secondaryText">Nothing points clearly to one cause. A closer look should narrow it down.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  issue: { flex: 1 },
  uncertain: { gap: 4 },
});
