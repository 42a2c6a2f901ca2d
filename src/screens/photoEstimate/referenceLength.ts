import * as z from 'zod';

import type { Option } from '@/components/ui/option';
import { convertFromInches, convertToInches, isLengthInRange, parseLength } from '@/lib/domain/length';
import { MAX_LENGTH_IN, MIN_LENGTH_IN } from '@/lib/domain/limits';
import type { NumberFormatter } from '@/lib/format/numberFormatter';

const YARD_IN = 36;
const METRE_IN = convertToInches(100, 'cm');

/** Each value is the length as input text in the grower's unit. */
export function listReferenceOptions({ formatLengthInput }: NumberFormatter): Option<string>[] {
  return [
    { label: 'Yardstick', value: formatLengthInput(YARD_IN) },
    { label: 'Metre stick', value: formatLengthInput(METRE_IN) },
  ];
}

/** Text in the grower's length unit becomes inches. */
export function createReferenceLengthSchema({ lengthUnit, formatLength }: NumberFormatter): z.ZodType<number, string> {
  const minLength = Math.ceil(convertFromInches(MIN_LENGTH_IN, lengthUnit));
  return z
    .string()
    .transform(parseLength)
    .pipe(z.number('Choose a stick above, or enter its length as a number.'))
    .transform((length) => convertToInches(length, lengthUnit))
    .refine(isLengthInRange, `Enter ${minLength} to ${formatLength(MAX_LENGTH_IN)} ${lengthUnit}.`);
}
