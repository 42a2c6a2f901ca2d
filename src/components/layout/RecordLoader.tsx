import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SkeletonShape } from '@/components/ui/Skeleton';
import { ScreenHeader, type ExitButton } from '@/navigation/ScreenHeader';
import { PAGE_MARGIN } from '@/theme/tokens';

import { NotFoundState } from './NotFoundState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { useBottomPadding } from './useBottomPadding';

interface RecordLoaderProps<Data> {
  /** Null data means that the record does not exist. */
  query: UseQueryResult<Data | null>;
  title: string;
  exitButton: ExitButton;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactElement;
}

/** Renders a whole screen once its record has loaded, and the loading, error and not-found screens before. */
export function RecordLoader<Data>({
  query,
  title,
  exitButton,
  skeleton = 'rows',
  children,
}: RecordLoaderProps<Data>): ReactElement {
  const paddingBottom = useBottomPadding();
  // A screen opened right after a write can share a query that has not been read again yet.
  const [hasBeenCurrent, setHasBeenCurrent] = useState(false);
  if (!hasBeenCurrent && !query.isStale) setHasBeenCurrent(true);
  const data = hasBeenCurrent ? query.data : undefined;

  if (data !== undefined && data !== null) return children(data);
  return (
    <Screen>
      <ScreenHeader title={title} exitButton={exitButton} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom }]}
        scrollEnabled={data === null || query.isError}
      >
        {data === null ? <NotFoundState /> : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
});
