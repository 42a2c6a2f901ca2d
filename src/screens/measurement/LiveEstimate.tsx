import { estimateWeightLb } from '@common/weightFormula';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { HeroNumber } from '@/components/ui/HeroNumber';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateOttIn, isOutsideFormulaRange, type TapeDimension } from '@/lib/domain/estimate';
import type { TapeLengths } from '@/lib/domain/records';
import { FORMULA_RANGE_WARNING } from '@/lib/format/pumpkinLabels';
import { NO_VALUE } from '@/lib/format/text';
import { useSettingsStore } from '@/stores/settingsStore';
import { PAGE_MARGIN } from '@/theme/tokens';

const COMPACT_FONT_SIZE = 56;
const COMPACT_ARTWORK_WIDTH = 92;
/** A shorter window needs the compact size to show all three tapes. */
const MIN_FULL_SIZE_HEIGHT = 720;

interface LiveEstimateProps {
  /** Null until all three rows hold a number. */
  lengths: TapeLengths | null;
  previousWeightLb: number | undefined;
  activeDimension: TapeDimension;
}

export function LiveEstimate({ lengths, previousWeightLb, activeDimension }: LiveEstimateProps): ReactElement {
  const { formatWeight, formatGain, formatLength, weightUnit, lengthUnit } = useFormatter();
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const { width, height } = useWindowDimensions();
  const isCompact = useKeyboardState((keyboard) => keyboard.isVisible) || height < MIN_FULL_SIZE_HEIGHT;

  const ottIn = lengths && calculateOttIn(lengths);
  const weightLb = ottIn === null ? null : estimateWeightLb(ottIn, formulaId);
  const ottText = ottIn === null ? NO_VALUE : formatLength(ottIn);
  const weightLabel = weightLb === null ? 'No estimate yet' : `${formatWeight(weightLb)} ${weightUnit} estimated`;

  return (
    <View style={styles.estimate}>
      <View style={styles.columns}>
        <View accessible role="group" aria-label={weightLabel} style={styles.weight}>
          <HeroNumber
            text={formatWeight(weightLb ?? 0)}
            color={weightLb === null ? 'secondaryText' : 'text'}
            maxFontSize={isCompact ? COMPACT_FONT_SIZE : undefined}
          />
          <Text color="secondaryText" numberOfLines={1}>
            <Text isInline>{weightUnit}</Text> estimated
            {weightLb !== null && previousWeightLb !== undefined && weightLb !== previousWeightLb && (
              <Text color="accentText" isInline>{`  ${formatGain(weightLb - previousWeightLb)} ${weightUnit}`}</Text>
            )}
          </Text>
        </View>
        <View accessible role="group" aria-label={`OTT ${ottText} ${lengthUnit}`} style={styles.ott}>
          <PumpkinArtwork
            width={isCompact ? COMPACT_ARTWORK_WIDTH : Math.round(width * 0.41)}
            activeTape={activeDimension}
          />
          <Text>
            OTT{' '}
            <Text variant="value" isInline>
              {ottText}
            </Text>{' '}
            <Text color="secondaryText" isInline>
              {lengthUnit}
            </Text>
          </Text>
        </View>
      </View>
      {ottIn !== null && isOutsideFormulaRange(ottIn) && <Notice tone="warning" message={FORMULA_RANGE_WARNING} />}
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  weight: { flex: 1 },
  ott: { alignItems: 'flex-end', gap: 6 },
});
