import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useToday } from '@/hooks/useToday';
import { sortByRowNumber } from '@/lib/domain/csv/rowSelection';
import type { CsvAnswers, RowError } from '@/lib/domain/csv/types';
import { isQuestionAnswered, parseMeasurementCsv, type MeasurementCsv } from '@/lib/domain/measurementCsv';
import { importMeasurements } from '@/lib/transfer/csvImport';
import { planCsvImport, type CsvImportRequest, type SeriesChoice, type SeriesPlan } from '@/lib/transfer/csvImportPlan';
import type { GardenIndex } from '@/lib/transfer/gardenIndex';
import { listPumpkinSeries } from '@/lib/transfer/pumpkinSeries';

export interface CsvImport {
  csv: MeasurementCsv;
  answers: CsvAnswers;
  updateAnswers: (changes: CsvAnswers) => void;
  hasUnansweredQuestions: boolean;
  choices: CsvImportRequest['choices'];
  updateChoice: (seriesKey: string, changes: SeriesChoice) => void;
  plans: SeriesPlan[];
  /** From the file itself, and from comparing it with the garden. */
  errors: RowError[];
  /** Resolves with the number of measurements saved. */
  saveImport: (replacesConflicts: boolean) => Promise<number>;
}

export function useCsvImport(text: string, garden: GardenIndex): CsvImport {
  const database = useDatabase();
  const today = useToday();
  const [givenAnswers, setGivenAnswers] = useState<CsvAnswers>({});
  const [choices, setChoices] = useState<CsvImportRequest['choices']>({});

  const csv = useMemo(() => parseMeasurementCsv(text, { ...givenAnswers, today }), [text, givenAnswers, today]);
  const answers = { ...csv.inferredAnswers, ...givenAnswers };
  const seriesList = useMemo(() => listPumpkinSeries(csv.rows), [csv]);
  const plans = useMemo(
    () => planCsvImport({ seriesList, choices, today }, garden),
    [seriesList, choices, today, garden],
  );

  return {
    csv,
    answers,
    updateAnswers: (changes) => setGivenAnswers((previous) => ({ ...previous, ...changes })),
    hasUnansweredQuestions: !csv.questions.every((question) => isQuestionAnswered(question, answers)),
    choices,
    updateChoice: (seriesKey, changes) =>
      setChoices((previous) => ({ ...previous, [seriesKey]: { ...previous[seriesKey], ...changes } })),
    plans,
    errors: sortByRowNumber([...csv.errors, ...plans.flatMap(({ errors }) => errors)]),
    saveImport: (replacesConflicts) =>
      importMeasurements(database, { seriesList, choices, today, replacesConflicts, createId: randomUUID }),
  };
}
