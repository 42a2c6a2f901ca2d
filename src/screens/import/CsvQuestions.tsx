import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipField } from '@/components/forms/ChipField';
import { SelectField } from '@/components/forms/SelectField';
import { Card } from '@/components/ui/Card';
import { listOptions, type Option } from '@/components/ui/option';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { quoteCell } from '@/lib/domain/csv/cellText';
import { DATE_ORDERS, type DateCell } from '@/lib/domain/csv/dateCells';
import type { CsvColumn } from '@/lib/domain/csv/layout';
import { ROLE_NAMES } from '@/lib/domain/csv/messages';
import type { CsvAnswers, CsvQuestion, SelectableRole } from '@/lib/domain/csv/types';
import { getYear } from '@/lib/domain/dates';

const OFFERED_YEAR_COUNT = 25;
const UNIT_OPTIONS = listOptions({ in: 'Inches', cm: 'cm' });
const NO_NAME_COLUMN_OPTION: Option<null> = { value: null, label: 'None: it is all one pumpkin' };

interface AnswerProps {
  answers: CsvAnswers;
  onAnswer: (changes: CsvAnswers) => void;
}

interface CsvQuestionsProps extends AnswerProps {
  questions: CsvQuestion[];
  columns: CsvColumn[];
}

function DateOrderQuestion({ example, answers, onAnswer }: AnswerProps & { example: DateCell }): ReactElement {
  const { formatDate, formatMonthAndDay } = useFormatter();
  const formatReading = example.hasYear ? formatDate : formatMonthAndDay;
  const options = DATE_ORDERS.flatMap((order) => {
    const date = example.dateByOrder[order];
    return date ? { value: order, label: formatReading(date) } : [];
  });
  return (
    <ChipField
      label={`Which day is ${quoteCell(example.text)}?`}
      options={options}
      value={answers.dateOrder}
      onChange={(dateOrder) => onAnswer({ dateOrder })}
    />
  );
}

function YearQuestion({ answers, onAnswer }: AnswerProps): ReactElement {
  const currentYear = getYear(useToday());
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => currentYear - index);
  return (
    <SelectField
      label="Which year did this season start?"
      options={years.map((year) => ({ value: year, label: String(year) }))}
      value={answers.year}
      onChange={(year) => onAnswer({ year })}
    />
  );
}

function UnitQuestion({ answers, onAnswer }: AnswerProps): ReactElement {
  return (
    <ChipField
      label="Which unit are the lengths in?"
      options={UNIT_OPTIONS}
      value={answers.lengthUnit}
      onChange={(lengthUnit) => onAnswer({ lengthUnit })}
    />
  );
}

interface ColumnQuestionProps extends AnswerProps {
  columnRole: SelectableRole;
  columns: CsvColumn[];
}

function ColumnQuestion({ columnRole, columns, answers, onAnswer }: ColumnQuestionProps): ReactElement {
  const options: Option<number | null>[] = columns.map(({ index, header, example }) => ({
    value: index,
    label: header || `Column ${index + 1}`,
    description: `Column ${index + 1}, starts with ${quoteCell(example)}`,
  }));

  /** A column has one role, so choosing it here clears it from any other question. */
  function chooseColumn(index: number | null | undefined): void {
    const otherEntries = Object.entries(answers.columnIndexes ?? {}).filter(([, otherIndex]) => otherIndex !== index);
    onAnswer({ columnIndexes: { ...Object.fromEntries(otherEntries), [columnRole]: index } });
  }

  return (
    <SelectField
      label={`Which column is the ${ROLE_NAMES[columnRole]}?`}
      options={columnRole === 'pumpkinLabel' ? [NO_NAME_COLUMN_OPTION, ...options] : options}
      value={answers.columnIndexes?.[columnRole]}
      onChange={chooseColumn}
    />
  );
}

export function QuestionsHeading(): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline">
        A quick check
      </Text>
      <Text color="secondaryText">This file can be read in more than one way. Tell Overtop which is right.</Text>
    </View>
  );
}

export function CsvQuestions({ questions, columns, ...answerProps }: CsvQuestionsProps): ReactElement | null {
  function renderQuestion(question: CsvQuestion): ReactElement {
    switch (question.topic) {
      case 'column':
        return <ColumnQuestion key={question.role} columnRole={question.role} columns={columns} {...answerProps} />;
      case 'dateOrder':
        return <DateOrderQuestion key={question.topic} example={question.example} {...answerProps} />;
      case 'year':
        return <YearQuestion key={question.topic} {...answerProps} />;
      case 'lengthUnit':
        return <UnitQuestion key={question.topic} {...answerProps} />;
    }
  }

  return questions.length === 0 ? null : <Card style={styles.card}>{questions.map(renderQuestion)}</Card>;
}

const styles = StyleSheet.create({
  // As tall as the hero that replaces it, so that the questions stay in place when the last one is answered.
  heading: { minHeight: 134, justifyContent: 'center', gap: 8 },
  card: { gap: 16 },
});
