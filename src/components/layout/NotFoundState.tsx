import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundState(): ReactElement {
  return (
    <EmptyState
      artwork={<IconArtwork icon={SearchX} />}
      title="Not in your patch"
      message="This may have been deleted, here or on another device."
    >
      <Button label="Go to the Garden" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
