import * as z from 'zod';

import { MAX_WEIGHT_LB, MIN_WEIGHT_LB } from '@/lib/domain/limits';
import { removeUnstorableCharacters } from '@/lib/domain/storableText';
import { parseWeightLb } from '@/lib/domain/weight';
import type { NumberFormatter } from '@/lib/format/numberFormatter';

/** Text that may be empty, trimmed. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .refine((text) => text.length <= maxLength, {
      error: ({ input }) => `Keep it to ${maxLength} characters. This has ${String(input).length}.`,
    });
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Empty text becomes null. */
export function createNullableTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}

/** Text in the grower's weight unit becomes pounds. Empty text becomes null. */
export function createWeightSchema({
  weightUnit,
  formatScaleWeight,
  formatNumber,
}: NumberFormatter): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const weightLb = parseWeightLb(text, weightUnit);
    if (weightLb === null) {
      context.addIssue(`Enter a number, such as ${formatNumber(1050.5, 1)}.`);
    } else if (weightLb < MIN_WEIGHT_LB || weightLb > MAX_WEIGHT_LB) {
      context.addIssue(
        `Enter ${formatScaleWeight(MIN_WEIGHT_LB)} to ${formatScaleWeight(MAX_WEIGHT_LB)} ${weightUnit}.`,
      );
    }
    return weightLb;
  });
}
