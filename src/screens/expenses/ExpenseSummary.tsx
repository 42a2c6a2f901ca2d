import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Hero } from '@/components/ui/Hero';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSeasonPlants } from '@/hooks/usePlants';
import { calculateCostPerWeightUnit, calculateExpenseTotals, type CurrencyTotal } from '@/lib/domain/expenseTotals';
import type { Expense } from '@/lib/domain/records';
import { getSeasonTotal } from '@/lib/repositories/expenseRepository';

import { CATEGORY_DETAILS } from './expenseOptions';
import { useMoneyFormatter } from './useMoney';

interface TotalHeroProps {
  total: CurrencyTotal;
  seasonYear: number;
  /** The cost per weight would be understated from one of several currencies. */
  isOnlyCurrency: boolean;
}

function TotalHero({ total, seasonYear, isOnlyCurrency }: TotalHeroProps): ReactElement {
  const { currency } = total;
  const { weightUnit } = useFormatter();
  const { formatAmount, formatMoney } = useMoneyFormatter();
  const { data: plants = [] } = useSeasonPlants(seasonYear);
  const { data: previousTotal = null } = useLocalQuery(['seasonTotal', seasonYear - 1, currency], (database) =>
    getSeasonTotal(database, seasonYear - 1, currency),
  );
  const seasonPumpkins = plants.flatMap(({ pumpkins }) => pumpkins);
  const unitCost = isOnlyCurrency && calculateCostPerWeightUnit(total, seasonPumpkins, weightUnit);
  return (
    <Hero
      value={total.amountMinor}
      formatValue={(amountMinor) => formatAmount({ amountMinor, currency })}
      unit={currency}
      caption={`spent in ${seasonYear}`}
      facts={[
        unitCost && { label: `Per ${weightUnit} grown`, value: formatMoney(unitCost), isAccented: true },
        previousTotal && { label: `In ${seasonYear - 1}`, value: formatMoney(previousTotal) },
      ]}
    />
  );
}

interface ExpenseSummaryProps {
  expenses: Expense[];
  seasonYear: number;
}

export function ExpenseSummary({ expenses, seasonYear }: ExpenseSummaryProps): ReactElement | null {
  const { formatCount } = useFormatter();
  const { formatMoney } = useMoneyFormatter();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const totals = calculateExpenseTotals(expenses);
  const total = totals.find(({ currency }) => currency === selectedCurrency) ?? totals[0];
  if (!total) return null;

  return (
    <View style={styles.summary}>
      <TotalHero total={total} seasonYear={seasonYear} isOnlyCurrency={totals.length === 1} />
      {totals.length > 1 && (
        <ChipGroup
          label="Total in each currency"
          options={totals.map((money) => ({ value: money.currency, label: formatMoney(money) }))}
          value={total.currency}
          onChange={setSelectedCurrency}
          isScrollable
        />
      )}
      {total.categories.length > 0 && (
        <Card style={styles.summary}>
          {total.categories.map(({ category, fraction, ...money }) => {
            const { label } = CATEGORY_DETAILS[category];
            return (
              <View key={category} accessible role="group" aria-label={`${label}: ${formatMoney(money)}`}>
                <View style={styles.barLabels}>
                  <Text>{label}</Text>
                  <Text>{formatMoney(money)}</Text>
                </View>
                <ProgressBar fraction={fraction} />
              </View>
            );
          })}
        </Card>
      )}
      <Section title={formatCount(expenses.length, 'expense')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  barLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: 4 },
});
