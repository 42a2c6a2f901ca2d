import * as z from 'zod';

import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createWeightSchema,
} from '@/components/forms/fieldSchemas';
import { MAX_LABEL_LENGTH, MAX_PUMPKIN_LABEL_LENGTH } from '@/lib/domain/limits';
import { PUMPKIN_STATUSES, type LocalDate, type Pumpkin, type PumpkinStatus } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';

export interface PumpkinFormValues {
  label: string;
  pollinationDate: LocalDate | null;
  pollinatorLabel: string;
  vinePosition: string;
  goalWeight: string;
  status: PumpkinStatus;
}

type PumpkinFormFields = Pick<
  Pumpkin,
  'label' | 'pollinationDate' | 'pollinatorLabel' | 'vinePosition' | 'goalWeightLb' | 'status'
>;

/** firstRecordDate is the date of the pumpkin's first measurement or of its weigh-off, if it has either. */
export function createPumpkinFormSchema(
  formatter: Formatter,
  firstRecordDate: LocalDate | null,
): z.ZodType<PumpkinFormFields, PumpkinFormValues> {
  const pollinationDateSchema = z.string().superRefine((date, context) => {
    if (firstRecordDate !== null && date > firstRecordDate) {
      context.addIssue(`This is after its first weight, on ${formatter.formatDate(firstRecordDate)}.`);
    }
  });

  return z
    .object({
      label: createRequiredTextSchema(MAX_PUMPKIN_LABEL_LENGTH, 'Give your pumpkin a name or a number.'),
      pollinationDate: pollinationDateSchema.nullable(),
      pollinatorLabel: createNullableTextSchema(MAX_LABEL_LENGTH),
      vinePosition: createNullableTextSchema(MAX_LABEL_LENGTH),
      goalWeight: createWeightSchema(formatter),
      status: z.enum(PUMPKIN_STATUSES),
    })
    .transform(({ goalWeight, ...fields }) => ({ ...fields, goalWeightLb: goalWeight }));
}
