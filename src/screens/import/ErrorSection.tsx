import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';

import { PagedItems } from './PagedItems';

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
