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
  errorCount: number;
}

export function PreviewHero({ noun, importCount, unchangedCount, errorCount }: PreviewHeroProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <Hero
      value={importCount}
      formatValue={formatNumber}
      unit={pluralizeNoun(importCount, noun)}
      caption="to import"
      facts={[
        unchangedCount > 0 && { label: 'Already here', value: formatNumber(unchangedCount) },
        errorCount > 0 && { label: 'Problems', value: formatNumber(errorCount), isAccented: true },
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

interface ErrorSectionProps<ImportError> {
  errors: ImportError[];
  getTitle: (error: ImportError) => string;
}

export function ErrorSection<ImportError extends { message: string }>({
  errors,
  getTitle,
}: ErrorSectionProps<ImportError>): ReactElement | null {
  const { formatNumber } = useFormatter();
  if (errors.length === 0) return null;
  return (
    <Section title="Left out" summary={formatNumber(errors.length)}>
      <PagedItems items={errors} itemName="problem">
        {(visibleErrors) => (
          <List>
            {visibleErrors.map((error, index) => (
              <Row key={index} title={getTitle(error)} subtitle={error.message} />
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
