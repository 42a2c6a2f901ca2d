import { useState, type ReactElement } from 'react';

import { QueryFallback } from '@/components/layout/QueryFallback';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countCsvWrites, countRows, isSeriesResolved, type SeriesPlan } from '@/lib/transfer/csvImportPlan';
import { loadGardenIndex, type GardenIndex } from '@/lib/transfer/gardenIndex';

import { ConflictCard } from './ConflictCard';
import { CsvQuestions, QuestionsHeading } from './CsvQuestions';
import { ErrorSection } from './ErrorSection';
import { AnotherFileButton, UnusableFileState } from './ImportStates';
import { PagedItems } from './PagedItems';
import { PreviewHero } from './PreviewHero';
import { SeriesCard } from './SeriesCard';
import { useCsvImport, type CsvImport } from './useCsvImport';
import type { ImportActions } from './useImportFile';

interface CsvPreviewProps {
  text: string;
  actions: ImportActions;
}

interface ConfirmationProps {
  csvImport: CsvImport;
  replacesConflicts: boolean;
  actions: ImportActions;
}

function describeMissingChoice({ destination, label }: SeriesPlan): string {
  return destination === null ? `Choose where to add ${label || 'the pumpkin'}.` : 'Give the pumpkin a name.';
}

function Confirmation({ csvImport, replacesConflicts, actions }: ConfirmationProps): ReactElement {
  const { formatCount } = useFormatter();
  const { plans, hasUnansweredQuestions, saveImport } = csvImport;
  const importCount = countCsvWrites(plans, replacesConflicts);
  const unresolvedPlan = plans.find((plan) => !isSeriesResolved(plan));
  const importAction = useAsyncAction(async () => {
    const summary = formatCount(await saveImport(replacesConflicts), 'measurement');
    actions.finishImport({ summary, seasonYear: plans.at(-1)?.series.seasonYear });
  });

  if (hasUnansweredQuestions || importCount === 0) return <AnotherFileButton actions={actions} variant="secondary" />;
  return (
    <>
      {unresolvedPlan && <Notice message={describeMissingChoice(unresolvedPlan)} />}
      <Button
        label={`Import ${formatCount(importCount, 'measurement')}`}
        disabled={unresolvedPlan !== undefined}
        isPending={importAction.isPending}
        onPress={importAction.runAction}
      />
    </>
  );
}

function CsvReview({ text, garden, actions }: CsvPreviewProps & { garden: GardenIndex }): ReactElement {
  const { formatCount } = useFormatter();
  const csvImport = useCsvImport(text, garden);
  const [replacesConflicts, setReplacesConflicts] = useState(false);
  const { csv, plans, errors, choices, hasUnansweredQuestions } = csvImport;
  const conflictCount = countRows(plans, 'conflicting');

  if (csv.isFileRejected) {
    return <UnusableFileState message={errors.map(({ message }) => message).join(' ')} actions={actions} />;
  }
  return (
    <ScrollBody footer={<Confirmation csvImport={csvImport} replacesConflicts={replacesConflicts} actions={actions} />}>
      {hasUnansweredQuestions ? (
        <QuestionsHeading />
      ) : (
        <PreviewHero
          noun="measurement"
          importCount={countCsvWrites(plans, replacesConflicts)}
          unchangedCount={countRows(plans, 'unchanged')}
          errorCount={errors.length}
        />
      )}
      <CsvQuestions
        questions={csv.questions}
        columns={csv.unnamedColumns}
        answers={csvImport.answers}
        onAnswer={csvImport.updateAnswers}
      />
      {!hasUnansweredQuestions && (
        <>
          {conflictCount > 0 && (
            <ConflictCard
              message={`The file has other lengths for ${formatCount(conflictCount, 'day')} that you already measured.`}
              replacesConflicts={replacesConflicts}
              onChange={setReplacesConflicts}
            />
          )}
          <PagedItems items={plans} itemName="pumpkin">
            {(visiblePlans) =>
              visiblePlans.map((plan) => (
                <SeriesCard
                  key={plan.series.key}
                  plan={plan}
                  garden={garden}
                  choice={choices[plan.series.key] ?? {}}
                  onChoose={(changes) => csvImport.updateChoice(plan.series.key, changes)}
                />
              ))
            }
          </PagedItems>
          <ErrorSection errors={errors} getTitle={({ rowNumber }) => `Row ${rowNumber}`} />
        </>
      )}
    </ScrollBody>
  );
}

export function CsvPreview({ text, actions }: CsvPreviewProps): ReactElement {
  const query = useLocalQuery(['gardenIndex'], loadGardenIndex);
  if (query.data) return <CsvReview text={text} garden={query.data} actions={actions} />;
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton="cards" />
    </ScrollBody>
  );
}
