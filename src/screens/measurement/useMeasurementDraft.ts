import { useCallback, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { TAPE_DIMENSIONS, type EstimatedMeasurement, type TapeDimension } from '@/lib/domain/estimate';
import { convertToInches, parseLength, type LengthUnit } from '@/lib/domain/length';
import type { LocalDate, MeasurementSource, TapeLengths } from '@/lib/domain/records';
import { updateSettings } from '@/stores/settingsStore';

import { buildEntries, clearTypedText, type TapeEntries, type TapeEntry } from './tapeEntries';

export interface MeasurementDraft {
  date: LocalDate;
  entries: TapeEntries;
  /** An edited photo estimate becomes a tape measurement once all three of its lengths are entered. */
  source: MeasurementSource;
  /** The last tape measurement before `date`. */
  previous: EstimatedMeasurement | null;
  /** The tape measurement to check the entries against: `previous`, or else the first from `date` on. */
  reference: EstimatedMeasurement | null;
  hasChanges: boolean;
  setDate: (date: LocalDate) => void;
  setText: (dimension: TapeDimension, text: string) => void;
  setLength: (dimension: TapeDimension, lengthIn: number) => void;
  /** Shows the same lengths in `unit`, or `lengths` if given. */
  setUnit: (unit: LengthUnit, lengths?: TapeLengths) => void;
}

export function useMeasurementDraft(
  measurements: EstimatedMeasurement[],
  editedMeasurement: EstimatedMeasurement | undefined,
): MeasurementDraft {
  const { lengthUnit } = useFormatter();
  const today = useToday();
  const [chosenDate, setDate] = useState<LocalDate | null>(null);
  const [changedEntries, setChangedEntries] = useState<Partial<TapeEntries>>({});

  const date = chosenDate ?? editedMeasurement?.date ?? today;
  const otherReadings = measurements.filter(({ id, source }) => id !== editedMeasurement?.id && source === 'manual');
  const previous = otherReadings.filter((reading) => reading.date < date).at(-1) ?? null;
  const reference = previous ?? otherReadings[0] ?? null;
  const initialLengths = editedMeasurement ?? otherReadings.find((reading) => reading.date === date) ?? reference;
  const entries = buildEntries(
    (dimension) =>
      changedEntries[dimension] ?? {
        lengthIn: initialLengths?.[dimension] ?? null,
        typedText: null,
        isTouched: editedMeasurement !== undefined,
      },
  );

  // The setters keep their identity, so that a tape step renders only its own row.
  const setEntry = useCallback((dimension: TapeDimension, entry: Omit<TapeEntry, 'isTouched'>) => {
    setChangedEntries((current) => ({ ...current, [dimension]: { ...entry, isTouched: true } }));
  }, []);

  const setLength = useCallback(
    (dimension: TapeDimension, lengthIn: number) => setEntry(dimension, { lengthIn, typedText: null }),
    [setEntry],
  );

  const setText = useCallback(
    (dimension: TapeDimension, typedText: string) => {
      const length = parseLength(typedText);
      setEntry(dimension, { typedText, lengthIn: length === null ? null : convertToInches(length, lengthUnit) });
    },
    [setEntry, lengthUnit],
  );

  const setUnit = useCallback((unit: LengthUnit, lengths?: TapeLengths) => {
    updateSettings({ lengthUnit: unit });
    setChangedEntries((current) => clearTypedText(current, lengths));
  }, []);

  const changedRowCount = Object.keys(changedEntries).length;
  const source = editedMeasurement && changedRowCount < TAPE_DIMENSIONS.length ? editedMeasurement.source : 'manual';
  const hasChanges = changedRowCount > 0 || (editedMeasurement !== undefined && date !== editedMeasurement.date);
  return { date, entries, source, previous, reference, hasChanges, setDate, setText, setLength, setUnit };
}
