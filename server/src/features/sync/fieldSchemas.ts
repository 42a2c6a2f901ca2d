import { z } from '@hono/zod-openapi';

const MAX_TIMESTAMP_LENGTH = 35;
const YEAR_ZERO_MESSAGE = 'The year must be 0001 or later';

/** ISO 8601 has a year 0000; PostgreSQL does not. */
function isAfterYearZero(isoText: string): boolean {
  return !isoText.startsWith('0000');
}

export const idSchema = z.uuid().refine((id) => id === id.toLowerCase(), 'Must be in lower case');

export const yearSchema = z.int().min(1900).max(2200);

export const dateSchema = z.iso.date().refine(isAfterYearZero, YEAR_ZERO_MESSAGE);

export const timestampSchema = z.iso.datetime().max(MAX_TIMESTAMP_LENGTH).refine(isAfterYearZero, YEAR_ZERO_MESSAGE);

// OpenAPI's date-time format requires an offset. The pipes publish wall-clock times as plain strings.
export const wallClockMinuteSchema = z
  .string()
  .length('YYYY-MM-DDTHH:mm'.length)
  .pipe(z.iso.datetime({ local: true, precision: z.TimePrecision.Minute }))
  .openapi({ description: 'Local time without an offset', example: '2027-07-04T07:00' });

export const wallClockTimeSchema = z
  .string()
  .max(MAX_TIMESTAMP_LENGTH)
  .pipe(z.iso.datetime({ local: true, offset: true }))
  .openapi({ description: 'Local time with an optional offset', example: '2027-07-04T07:00:00' });
