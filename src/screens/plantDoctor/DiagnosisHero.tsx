import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Diagnosis } from '@/lib/api/generated/types.gen';
import { formatPercent } from '@/lib/format/formatPercent';
import { FONT_SIZES } from '@/theme/typography';

import { formatDiagnosis, UNCERTAIN_TITLE } from './diagnosisText';

// At the statement size, a longer name would take three lines and a longer word would break.
const MAX_STATEMENT_LENGTH = 17;
const MAX_STATEMENT_WORD_LENGTH = 9;
const NARROW_FONT_SCALE = 0.8;

function getIssueFontSize(issue: string): number {
  const hasLongWord = issue.split(' ').some((word) => word.length > MAX_STATEMENT_WORD_LENGTH);
  return hasLongWord || issue.length > MAX_STATEMENT_LENGTH ? FONT_SIZES.headline : FONT_SIZES.statement;
}

export function DiagnosisHero({ diagnosis }: { diagnosis: Diagnosis }): ReactElement {
  const { issue, likelihood, signs } = diagnosis;
  const fontSize = getIssueFontSize(issue) * (useIsNarrowWindow() ? NARROW_FONT_SCALE : 1);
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
