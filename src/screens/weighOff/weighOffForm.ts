import * as z from 'zod';

import { createWeightSchema } from '@/components/forms/fieldSchemas';
import { RESULT_TYPES, type LocalDate, type ResultType } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';

interface WeighOffDetails {
  weighOffDate: LocalDate;
  resultType: ResultType;
}

type WeighOffFormSchema = z.ZodType<
  WeighOffDetails & { actualWeightLb: number },
  WeighOffDetails & { actualWeight: string }
>;

export function createWeighOffFormSchema(
  formatter: Formatter,
  lastMeasurementDate: LocalDate | undefined,
): WeighOffFormSchema {
  return z
    .object({
      actualWeight: createWeightSchema(formatter).pipe(z.number('Enter the weight that the scale showed.')),
      weighOffDate: z.string().superRefine((date, context) => {
        if (lastMeasurementDate !== undefined && date < lastMeasurementDate) {
          context.addIssue(
            `This date is before the last measurement, on ${formatter.formatDate(lastMeasurementDate)}.`,
          );
        }
      }),
      resultType: z.enum(RESULT_TYPES),
    })
    .transform(({ actualWeight, ...details }) => ({ ...details, actualWeightLb: actualWeight }));
}
