import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { PlantField } from '@/components/forms/PlantField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { useDatabase } from '@/hooks/useDatabase';
import { useForm } from '@/hooks/useForm';
import { useRecord } from '@/hooks/useRecord';
import { useSeasonOptions, useSelectedSeason } from '@/hooks/useSeason';
import { useToday } from '@/hooks/useToday';
import { parseAmountMinor } from '@/lib/domain/money';
import type { Expense } from '@/lib/domain/records';
import { deleteRecords, saveRecords, updateRecord } from '@/lib/repositories/recordWrites';
import { selectSeason } from '@/stores/seasonStore';

import { createExpenseFormSchema, type ExpenseFormValues } from './expenseFormSchema';
import { CATEGORY_OPTIONS, listCurrencyOptions } from './expenseOptions';
import { useLocaleCurrency, useMoneyFormatter } from './useMoney';

function ExpenseForm({ expense }: { expense: Expense | null }): ReactElement {
  const database = useDatabase();
  const moneyFormatter = useMoneyFormatter();
  const localeCurrency = useLocaleCurrency();
  const seasonYear = useSelectedSeason();
  const date = useToday();
  const initialValues: ExpenseFormValues = expense
    ? { ...expense, amount: moneyFormatter.formatAmount(expense) }
    : { amount: '', currency: localeCurrency, category: 'fertilizer', date, seasonYear, plantId: null, note: '' };
  const form = useForm({
    initialValues,
    schema: createExpenseFormSchema(moneyFormatter),
    async onSubmit({ fields, changedFields, completeSubmission }) {
      if (expense) await updateRecord(database, 'expense', expense.id, changedFields);
      else await saveRecords(database, 'expense', [{ ...fields, id: randomUUID() }]);
      if (fields.seasonYear !== seasonYear) selectSeason(fields.seasonYear);
      completeSubmission();
    },
  });

  async function deleteExpense(id: string): Promise<void> {
    const isConfirmed = await requestDeletion('expense', "It comes off the season's total. You cannot undo this.");
    if (!isConfirmed) return;
    await deleteRecords(database, 'expense', [id]);
    form.leaveScreen();
  }

  const { amount, currency } = form.values;
  const amountMinor = parseAmountMinor(amount, currency);
  const currencyOptions = listCurrencyOptions([initialValues.currency, localeCurrency]);
  return (
    <FormScreen
      title={expense ? 'Edit expense' : 'Add expense'}
      form={form}
      saveLabel="Save expense"
      deleteAction={expense ? { label: 'Delete expense', onPress: () => deleteExpense(expense.id) } : undefined}
    >
      <TextField
        label="Amount"
        hint={amountMinor === null ? 'What you paid.' : moneyFormatter.formatMoney({ amountMinor, currency })}
        placeholder="0"
        unit={currency}
        inputMode="decimal"
        fontSize={48}
        autoFocus={!expense}
        style={styles.amount}
        {...form.bindField('amount')}
      />
      <ChipField label="Category" options={CATEGORY_OPTIONS} {...form.bindField('category')} />
      <TextField label="Note" placeholder="Kelp meal, two bags" {...form.bindField('note')} />
      <DateField label="Date" {...form.bindField('date')} />
      <PlantField {...form.bindField('plantId')} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <SelectField label="Currency" options={currencyOptions} {...form.bindField('currency')} />
        </View>
        <View style={styles.column}>
          <SelectField label="Season" options={useSeasonOptions()} {...form.bindField('seasonYear')} />
        </View>
      </View>
    </FormScreen>
  );
}

export function AddExpenseScreen(): ReactElement {
  return <ExpenseForm expense={null} />;
}

export function EditExpenseScreen(): ReactElement {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return (
    <RecordLoader query={useRecord('expense', expenseId)} title="Edit expense" exitButton="close">
      {(expense) => <ExpenseForm expense={expense} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  amount: { height: 84 },
  columns: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
});
