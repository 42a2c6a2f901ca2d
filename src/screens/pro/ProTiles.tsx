import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bean from 'lucide-react-native/icons/bean';
import Medal from 'lucide-react-native/icons/medal';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TileRow } from '@/components/ui/Tiles';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useSelectedSeason } from '@/hooks/useSeason';
import { calculateExpenseTotals } from '@/lib/domain/expenseTotals';
import { sumSeedQuantities } from '@/lib/domain/seeds';
import { describeCountdown } from '@/lib/format/competitionLabels';
import { joinWithAnd } from '@/lib/format/text';
import { useNextWeighOff } from '@/screens/competitions/useCompetitions';
import { useMoneyFormatter } from '@/screens/expenses/useMoney';
import { useSeasonExpenses } from '@/screens/expenses/useSeasonExpenses';
import { useSeeds } from '@/screens/seeds/useSeeds';

interface LinkTileProps {
  title: string;
  caption: string;
  icon: LucideIcon;
  href: string;
}

function LinkTile({ title, caption, icon, href }: LinkTileProps): ReactElement {
  return (
    <Touchable aria-label={`${title}: ${caption}`} onPress={() => router.navigate(href)} style={styles.target}>
      <Card style={styles.tile}>
        <Icon icon={icon} size={26} color="accentText" />
        <Text variant="button" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

/** The links of the unlocked hub, each with its current figure. */
export function ProTiles(): ReactElement {
  const formatter = useFormatter();
  const { formatMoney } = useMoneyFormatter();
  const seasonYear = useSelectedSeason();
  const totals = calculateExpenseTotals(useSeasonExpenses(seasonYear).data ?? []);
  const { data: seeds = [] } = useSeeds();
  const nextWeighOff = useNextWeighOff();

  const expensesCaption =
    totals.length > 0 ? `${joinWithAnd(totals.map(formatMoney))} in ${seasonYear}` : 'What the patch costs';
  const seedsCaption =
    seeds.length > 0 ? `${formatter.formatNumber(sumSeedQuantities(seeds))} on hand` : 'Your seed box';
  const competitionsCaption = nextWeighOff
    ? `Next ${describeCountdown(nextWeighOff.dayCount, formatter)}`
    : 'Your weigh-offs';
  return (
    <View style={styles.grid}>
      <TileRow>
        <LinkTile title="Expenses" caption={expensesCaption} icon={ReceiptText} href="/expenses" />
        <LinkTile title="Seeds" caption={seedsCaption} icon={Bean} href="/seeds" />
      </TileRow>
      <TileRow>
        <LinkTile title="Competitions" caption={competitionsCaption} icon={Trophy} href="/competitions" />
        <LinkTile title="Leaderboard" caption={`Heaviest of ${seasonYear}`} icon={Medal} href="/leaderboard" />
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 8, marginTop: 8 },
  target: { flex: 1 },
  tile: { flexGrow: 1, paddingRight: 8 },
  title: { marginTop: 12 },
});
