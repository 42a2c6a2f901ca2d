import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listReadings } from '@/components/charts/chartData';
import { Hero, type HeroFact } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { addDaysToDate } from '@/lib/domain/dates';
import { interpolateValue } from '@/lib/domain/growthSeries';
import { clampNumber } from '@/lib/domain/numbers';
import type { Formatter } from '@/lib/format/formatter';
import { capitalizeText, NO_VALUE } from '@/lib/format/text';
import { useSeriesColor } from '@/theme/seriesColors';

import type { ChartContent } from './chartContent';
import { READING_SOURCE_LABELS } from './chartDescriptions';

/** The number's size follows its length. A fixed height keeps the chart still under the grower's finger. */
const HERO_HEIGHT = 134;
const MAX_HERO_HEIGHT_SCALE = 1.4;

interface ComparedValue {
  name: string;
  value: number | null;
  text: string;
}

/** Compares with the highest of comparedValues. */
function getDifferenceFact(value: number, comparedValues: ComparedValue[], content: ChartContent): HeroFact | null {
  const otherValues = comparedValues.flatMap((compared) => compared.value ?? []);
  if (otherValues.length === 0) return null;
  const difference = value - Math.max(...otherValues);
  return {
    label: difference < 0 ? 'Behind by' : 'Ahead by',
    value: `${content.formatDifference(difference)} ${content.unit}`,
    isAccented: difference > 0,
  };
}

function getRangeFact({ forecast }: ChartContent, day: number, { formatWeightRange }: Formatter): HeroFact | null {
  const lowerBoundLb = forecast && interpolateValue(forecast.lowerBounds, day);
  const upperBoundLb = forecast && interpolateValue(forecast.upperBounds, day);
  if (lowerBoundLb === null || upperBoundLb === null || lowerBoundLb === upperBoundLb) return null;
  return { label: 'Likely', value: formatWeightRange({ lowerBoundLb, upperBoundLb }), isAccented: true };
}

function ComparedValueRow({ comparedValues }: { comparedValues: ComparedValue[] }): ReactElement {
  const getSeriesColor = useSeriesColor();
  return (
    <View style={styles.row}>
      {comparedValues.map(({ name, text }, index) => (
        <View key={index} accessible role="group" aria-label={`${name} ${text}`} style={styles.cell}>
          <Text variant="tab" isEmphasized numberOfLines={1} style={{ color: getSeriesColor(index + 1) }}>
            {name}
          </Text>
          <Text numberOfLines={1} adjustsFontSizeToFit>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Every pumpkin's value on `day`. */
export function ChartHero({ content, day }: { content: ChartContent; day: number }): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { mainSeries, comparedSeries, formatValue, unit, metric, originDate } = content;
  const [reading = null, ...comparedReadings] = listReadings(content, day);
  const comparedValues = comparedSeries.map(({ name }, index) => {
    const value = comparedReadings[index]?.value ?? null;
    return { name, value, text: value === null ? NO_VALUE : `${formatValue(value)} ${unit}` };
  });
  const onlyComparedValue = comparedValues.length === 1 ? comparedValues[0] : undefined;
  const dateText = capitalizeText(formatter.formatRelativeDate(addDaysToDate(originDate, day)));
  const subject = (reading && READING_SOURCE_LABELS[reading.source]) ?? mainSeries.name;

  return (
    <>
      <View style={[styles.hero, { height: HERO_HEIGHT * clampNumber(fontScale, 1, MAX_HERO_HEIGHT_SCALE) }]}>
        <Hero
          // The number counts between the values of one metric only.
          key={reading ? metric : null}
          value={reading?.value ?? 0}
          formatValue={reading ? formatValue : () => NO_VALUE}
          unit={metric === 'dailyGain' ? `${unit} a day` : unit}
          caption={`${subject}, day ${day}`}
          facts={[
            { label: onlyComparedValue?.name ?? 'Date', value: onlyComparedValue?.text ?? dateText },
            reading && getDifferenceFact(reading.value, comparedValues, content),
            getRangeFact(content, day, formatter),
          ]}
        />
      </View>
      {comparedValues.length > 1 && <ComparedValueRow comparedValues={comparedValues} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  row: { flexDirection: 'row', gap: 8, marginTop: 8 },
  cell: { flex: 1, maxWidth: 120 },
});
