import * as z from 'zod';

import { createNullableTextSchema, createRequiredTextSchema, createTextSchema } from '@/components/forms/fieldSchemas';
import { MAX_LABEL_LENGTH, MAX_PLANT_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/lib/domain/limits';

export const plantFormSchema = z
  .object({
    name: createRequiredTextSchema(MAX_PLANT_NAME_LENGTH, 'Give your plant a name.'),
    seasonYear: z.number(),
    seedLabel: createNullableTextSchema(MAX_LABEL_LENGTH),
    seedId: z.string().nullable(),
    sowDate: z.string().nullable(),
    transplantDate: z.string().nullable(),
    notes: createTextSchema(MAX_TEXT_LENGTH),
  })
  .refine(({ sowDate, transplantDate }) => sowDate === null || transplantDate === null || sowDate <= transplantDate, {
    path: ['transplantDate'],
    error: 'This is before the sow date.',
  });

export type PlantFormValues = z.input<typeof plantFormSchema>;
