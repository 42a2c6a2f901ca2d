import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { SkeletonShape } from '@/components/ui/Skeleton';
import { usePumpkinHistory } from '@/hooks/usePumpkinHistory';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import type { ExitButton } from '@/navigation/ScreenHeader';

import { RecordLoader } from './RecordLoader';

interface PumpkinLoaderProps {
  title: string;
  exitButton: ExitButton;
  skeleton?: SkeletonShape;
  component: ComponentType<PumpkinHistory>;
}

/** Renders `component` with the pumpkin that the route's pumpkinId names. */
export function PumpkinLoader({ component: Content, ...loaderProps }: PumpkinLoaderProps): ReactElement {
  const { pumpkinId } = useLocalSearchParams<{ pumpkinId: string }>();
  return (
    <RecordLoader query={usePumpkinHistory(pumpkinId)} {...loaderProps}>
      {(history) => <Content key={pumpkinId} {...history} />}
    </RecordLoader>
  );
}
