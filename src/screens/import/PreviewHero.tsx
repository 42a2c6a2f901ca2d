import type { ReactElement } from 'react';

import { Hero } from '@/components/ui/Hero';
import { useFormatter } from '@/hooks/useFormatter';
import { pluralizeNoun } from '@/lib/format/text';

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
