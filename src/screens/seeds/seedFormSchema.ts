import * as z from 'zod';

import { createRequiredTextSchema, createTextSchema } from '@/components/forms/fieldSchemas';
import { MAX_LABEL_LENGTH, MAX_SEED_QUANTITY, MAX_TEXT_LENGTH, MAX_YEAR, MIN_YEAR } from '@/lib/domain/limits';
import { parseGroupedNumber } from '@/lib/domain/numbers';

/** Empty text becomes null, and text that is not a number becomes NaN, which no number schema accepts. */
const numberTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : (parseGroupedNumber(text) ?? NaN)));

export const seedFormSchema = z.object({
  label: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Enter the label on the packet.'),
  quantity: numberTextSchema.pipe(z.int(`Enter a count from 0 to ${MAX_SEED_QUANTITY}.`).max(MAX_SEED_QUANTITY)),
  year: numberTextSchema.pipe(z.int('Enter a year with four digits.').min(MIN_YEAR).max(MAX_YEAR).nullable()),
  source: createTextSchema(MAX_LABEL_LENGTH),
  notes: createTextSchema(MAX_TEXT_LENGTH),
});
