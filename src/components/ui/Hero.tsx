import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCountingValue } from '@/hooks/useCountingValue';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { HeroNumber } from './HeroNumber';
import { Text } from './Text';

export interface HeroFact {
  label: string;
  value: string;
  isAccented?: boolean;
}

interface CountingNumberProps {
  value: number;
  formatValue: (value: number) => string;
}

interface HeroProps extends CountingNumberProps {
  unit: string;
  caption: string;
  /** The first two that are present appear at the right. */
  facts?: (HeroFact | null | false)[];
}

function CountingNumber({ value, formatValue }: CountingNumberProps): ReactElement {
  return <HeroNumber text={formatValue(useCountingValue(value))} />;
}

/** The opening of a data screen: one number, its unit and context, and up to two facts. */
export function Hero({ value, formatValue, unit, caption, facts = [] }: HeroProps): ReactElement {
  const visibleFacts = facts.filter((fact) => fact !== null && fact !== false).slice(0, 2);
  return (
    <View style={styles.hero}>
      <View accessible role="group" aria-label={`${formatValue(value)} ${unit} ${caption}`} style={styles.number}>
        <CountingNumber value={value} formatValue={formatValue} />
        <Text color="secondaryText" style={styles.caption}>
          <Text isInline>{unit}</Text> {caption}
        </Text>
      </View>
      <View style={styles.facts}>
        {visibleFacts.map((fact) => (
          <View key={fact.label} accessible role="group" aria-label={`${fact.label} ${fact.value}`}>
            <Text
              variant="caption"
              color="secondaryText"
              align="right"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              numberOfLines={2}
            >
              {fact.label}
            </Text>
            <Text
              variant="section"
              color={fact.isAccented ? 'accentText' : 'text'}
              align="right"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {fact.value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginBottom: 4 },
  number: { flex: 1 },
  caption: { marginTop: -4 },
  facts: { maxWidth: '42%', gap: 4 },
});
