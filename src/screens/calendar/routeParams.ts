import * as z from 'zod';

import { getYear } from '@/lib/domain/dates';
import { MAX_YEAR, MIN_YEAR } from '@/lib/domain/limits';
import { TASK_TYPES } from '@/lib/domain/records';

// A link can carry any text, so an invalid parameter counts as an absent one.

export const calendarParamsSchema = z.object({
  date: z.iso
    .date()
    .refine((date) => getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR)
    .optional()
    .catch(undefined),
});

export const newTaskParamsSchema = calendarParamsSchema.extend({
  plantId: z.string().optional().catch(undefined),
  type: z.enum(TASK_TYPES).optional().catch(undefined),
  note: z.string().optional().catch(undefined),
});

export type NewTaskParams = z.output<typeof newTaskParamsSchema>;
