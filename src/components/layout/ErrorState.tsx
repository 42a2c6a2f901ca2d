import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'That did not load',
  message = 'Overtop could not read this from your phone. Nothing was lost.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState artwork={<IconArtwork icon={TriangleAlert} />} title={title} message={message}>
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
