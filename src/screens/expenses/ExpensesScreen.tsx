import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ListBody } from '@/components/layout/ListBody';
import { PinnedFooter } from '@/components/layout/PinnedFooter';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { SeasonSelector } from '@/components/SeasonSelector';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlants } from '@/hooks/usePlants';
import { useSelectedSeason } from '@/hooks/useSeason';
import type { Expense } from '@/lib/domain/records';
import { capitalizeText, joinDetails } from '@/lib/format/text';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { CATEGORY_DETAILS } from './expenseOptions';
import { ExpenseSummary } from './ExpenseSummary';
import { useMoneyFormatter } from './useMoney';
import { useSeasonExpenses } from './useSeasonExpenses';

function AddExpenseButton(): ReactElement {
  return <Button label="Add expense" icon={Plus} onPress={() => router.navigate('/expenses/new')} />;
}

function EmptyExpenses({ seasonYear }: { seasonYear: number }): ReactElement {
  return (
    <EmptyState
      artwork={<IconArtwork icon={ReceiptText} />}
      title={`No expenses in ${seasonYear}`}
      message="Note what you spend on seed, feed and gear, and see what your giant cost to grow."
    >
      <AddExpenseButton />
    </EmptyState>
  );
}

export function ExpensesScreen(): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const { formatMoney } = useMoneyFormatter();
  const plants = usePlants();
  const seasonYear = useSelectedSeason();
  const query = useSeasonExpenses(seasonYear);

  function renderExpense(expense: Expense): ReactElement {
    const { label, icon } = CATEGORY_DETAILS[expense.category];
    const plantName = plants.find(({ id }) => id === expense.plantId)?.name;
    return (
      <Row
        icon={icon}
        title={expense.note || label}
        subtitle={capitalizeText(joinDetails([expense.note && label, formatRelativeDate(expense.date), plantName]))}
        trailing={<Text variant="value">{formatMoney(expense)}</Text>}
        onPress={() => router.navigate(`/expenses/${expense.id}`)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Expenses" exitButton="back">
        <SeasonSelector />
      </ScreenHeader>
      <ListBody
        data={query.data}
        renderItem={({ item }) => renderExpense(item)}
        ListHeaderComponent={<ExpenseSummary expenses={query.data ?? []} seasonYear={seasonYear} />}
        ListEmptyComponent={
          query.data ? <EmptyExpenses seasonYear={seasonYear} /> : <QueryFallback query={query} skeleton="cards" />
        }
      />
      {Boolean(query.data?.length) && (
        <PinnedFooter>
          <AddExpenseButton />
        </PinnedFooter>
      )}
    </Screen>
  );
}
