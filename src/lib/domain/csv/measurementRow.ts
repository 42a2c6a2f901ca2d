import { validate as isUuid } from 'uuid';

import { addDaysToDate } from '@/lib/domain/dates';
import { parseLength } from '@/lib/domain/length';
import { MAX_PLANT_NAME_LENGTH, MAX_PUMPKIN_LABEL_LENGTH, MAX_YEAR, MIN_YEAR } from '@/lib/domain/limits';
import { parseGroupedNumber } from '@/lib/domain/numbers';
import type { LocalDate } from '@/lib/domain/records';

import { getNameKey, quoteCell, readName } from './cellText';
import type { DateReader } from './dateReader';
import { getCell, type Layout } from './layout';
import { describeDateError } from './messages';
import { readLengths, type LengthContext } from './rowLengths';
import type { TableRow } from './table';
import type { CellResult, MeasurementRow } from './types';

/** What a UTF-8 decoder leaves for each byte of another encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';
const DAYS_AFTER_POLLINATION_PATTERN = /^1?\d{1,2}$/;

export interface RowContext extends LengthContext {
  readDate: DateReader;
  today: LocalDate;
}

type PumpkinIdentity = Pick<MeasurementRow, 'pumpkinKey' | 'pumpkinId' | 'pumpkinLabel' | 'plantName' | 'seasonYear'>;

function describeNameError(name: string, subject: 'pumpkin' | 'plant', maxLength: number): string | null {
  if (name.includes(REPLACEMENT_CHARACTER)) {
    return `The ${subject} name ${quoteCell(name)} has unreadable letters. Save the file as “CSV UTF-8”.`;
  }
  if (name.length > maxLength) return `The ${subject} name ${quoteCell(name)} is longer than ${maxLength} characters.`;
  return null;
}

function readIdentity(row: TableRow, layout: Layout): CellResult<PumpkinIdentity> {
  const label = readName(getCell(row, layout, 'pumpkinLabel'));
  const plantName = readName(getCell(row, layout, 'plantName'));
  if (label === '' && layout.columnIndexes.pumpkinLabel !== undefined) {
    return { errorMessage: 'The pumpkin name is missing.' };
  }
  const errorMessage =
    describeNameError(label, 'pumpkin', MAX_PUMPKIN_LABEL_LENGTH) ??
    describeNameError(plantName, 'plant', MAX_PLANT_NAME_LENGTH);
  if (errorMessage) return { errorMessage };

  const idText = getCell(row, layout, 'pumpkinId').toLowerCase();
  const year = parseGroupedNumber(getCell(row, layout, 'seasonYear')) ?? NaN;
  return {
    value: {
      pumpkinKey: [idText, plantName, label].map(getNameKey).join('\n'),
      pumpkinId: isUuid(idText) ? idText : null,
      pumpkinLabel: label || null,
      plantName: plantName || null,
      seasonYear: Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR ? year : null,
    },
  };
}

function readOrigin(row: TableRow, layout: Layout): Pick<MeasurementRow, 'source' | 'confidence'> {
  if (getCell(row, layout, 'source').toLowerCase() !== 'photo') return { source: 'manual', confidence: null };
  const confidence = parseLength(getCell(row, layout, 'confidence'));
  return { source: 'photo', confidence: confidence !== null && confidence <= 1 ? confidence : null };
}

/** A "Pollinated" column may hold something other than dates, such as "self", which is no error. */
function readPollinationDate(
  row: TableRow,
  { layout, readDate }: RowContext,
  { date, seasonYear }: Pick<MeasurementRow, 'date' | 'seasonYear'>,
): LocalDate | null {
  const statedDate = readDate(getCell(row, layout, 'pollinationDate'), seasonYear);
  if ('value' in statedDate) return statedDate.value;
  const dayCountText = getCell(row, layout, 'daysAfterPollination');
  return DAYS_AFTER_POLLINATION_PATTERN.test(dayCountText) ? addDaysToDate(date, -Number(dayCountText)) : null;
}

export function readMeasurementRow(row: TableRow, context: RowContext): CellResult<MeasurementRow> {
  const { layout, readDate, today } = context;
  if (getCell(row, layout, 'date') === '') return { errorMessage: 'The date is missing.' };
  const identity = readIdentity(row, layout);
  if ('errorMessage' in identity) return identity;

  // Both are read before either fails, so that the preview can ask its questions together.
  const date = readDate(getCell(row, layout, 'date'), identity.value.seasonYear);
  const lengths = readLengths(row, context);
  if ('errorMessage' in date) return date;
  if ('errorMessage' in lengths) return lengths;

  const { seasonYear } = identity.value;
  const pollinationDate = readPollinationDate(row, context, { date: date.value, seasonYear });
  const errorMessage = describeDateError(date.value, pollinationDate, today);
  if (errorMessage) return { errorMessage };

  return {
    value: {
      rowNumber: row.rowNumber,
      date: date.value,
      pollinationDate,
      ...identity.value,
      ...lengths.value,
      ...readOrigin(row, layout),
    },
  };
}
