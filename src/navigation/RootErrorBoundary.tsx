import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from '@/components/layout/FailureScreen';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Overtop could not show this screen. Everything you saved is still on your phone."
      onRetry={retry}
    />
  );
}
