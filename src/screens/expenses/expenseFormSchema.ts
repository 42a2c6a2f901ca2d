import * as z from 'zod';

import { createTextSchema } from '@/components/forms/fieldSchemas';
import { MAX_AMOUNT_MINOR, MAX_NOTE_LENGTH } from '@/lib/domain/limits';
import { parseAmountMinor } from '@/lib/domain/money';
import { EXPENSE_CATEGORIES, type Expense, type StoredRecord } from '@/lib/domain/records';
import type { MoneyFormatter } from '@/lib/format/moneyFormatter';

const EXAMPLE_AMOUNT_MINOR = 2450;

type ExpenseFields = Omit<Expense, keyof StoredRecord>;

export interface ExpenseFormValues extends Omit<ExpenseFields, 'amountMinor'> {
  amount: string;
}

export function createExpenseFormSchema({ formatAmount }: MoneyFormatter): z.ZodType<ExpenseFields, ExpenseFormValues> {
  return z
    .object({
      amount: z.string(),
      currency: z.string(),
      category: z.enum(EXPENSE_CATEGORIES),
      date: z.string(),
      seasonYear: z.number(),
      plantId: z.string().nullable(),
      note: createTextSchema(MAX_NOTE_LENGTH),
    })
    .transform(({ amount, ...fields }, context) => {
      const amountMinor = parseAmountMinor(amount, fields.currency);
      if (amountMinor !== null && amountMinor <= MAX_AMOUNT_MINOR) return { ...fields, amountMinor };

      const example = formatAmount({ amountMinor: EXAMPLE_AMOUNT_MINOR, currency: fields.currency });
      const message =
        amountMinor === null
          ? `Enter an amount in ${fields.currency}, such as ${example}.`
          : 'That amount is too large.';
      context.addIssue({ code: 'custom', path: ['amount'], message });
      return z.NEVER;
    });
}
