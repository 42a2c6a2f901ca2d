import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { pluralizeNoun } from '@/lib/format/text';

import { PagedItems } from './PagedItems';

interface PreviewHeroProps {
  noun: 'measurement' | 'record';
  importCount: number;
  unchangedCount: number;
  problemCount: number;
}

export function PreviewHero({ noun, importCount, unchangedCount, problemCount }: PreviewHeroProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <Hero
      value={importCount}
      formatValue={formatNumber}
      unit={pluralizeNoun(importCount, noun)}
      caption="to import"
      facts={[
        unchangedCount > 0 && { label: 'Already here', value: formatNumber(unchangedCount) },
        problemCount > 0 && { label: 'Problems', value: formatNumber(problemCount), isAccented: true },
      ]}
    />
  );
}

interface ConflictCardProps {
  message: string;
  replacesConflicts: boolean;
  onChange: (replacesConflicts: boolean) => void;
}

export function ConflictCard({ message, replacesConflicts, onChange }: ConflictCardProps): ReactElement {
  return (
    <Card style={styles.conflictCard}>
      <Notice tone="warning" message={message} />
      <SwitchRow
        title="Replace with the file’s"
        subtitle={replacesConflicts ? 'What is on this phone is overwritten' : 'What is on this phone is kept'}
        value={replacesConflicts}
        onChange={onChange}
      />
    </Card>
  );
}

interface ProblemSectionProps<Problem> {
  problems: Problem[];
  getTitle: (problem: Problem) => string;
}

export function ProblemSection<Problem extends { message: string }>({
  problems,
  getTitle,
}: ProblemSectionProps<Problem>): ReactElement | null {
  const { formatNumber } = useFormatter();
  if (problems.length === 0) return null;
  return (
    <Section title="Left out" summary={formatNumber(problems.length)}>
      <PagedItems items={problems} itemName="problem">
        {(visibleProblems) => (
          <List>
            {visibleProblems.map((problem, index) => (
              <Row key={index} title={getTitle(problem)} subtitle={problem.message} />
            ))}
          </List>
        )}
      </PagedItems>
    </Section>
  );
}

const styles = StyleSheet.create({
  conflictCard: { paddingBottom: 4 },
});
