import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import type { ImportActions } from './useImportFile';

interface AnotherFileButtonProps {
  actions: ImportActions;
  variant?: 'primary' | 'secondary';
}

export function AnotherFileButton({ actions, variant }: AnotherFileButtonProps): ReactElement {
  return (
    <Button label="Choose another file" variant={variant} isPending={actions.isPicking} onPress={actions.pickFile} />
  );
}

export function UnusableFileState({ message, actions }: { message: string; actions: ImportActions }): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        artwork={<IconArtwork icon={TriangleAlert} />}
        title="That file will not import"
        message={`${message} Nothing was changed.`}
      >
        <AnotherFileButton actions={actions} />
      </EmptyState>
    </ScrollBody>
  );
}

export function ImportedState({ summary, actions }: { summary: string; actions: ImportActions }): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        artwork={<IconArtwork icon={Check} />}
        title={`${summary} imported`}
        message="All saved on this phone. Import the file again later, and only what is new is added."
      >
        <Button label="See your garden" onPress={() => router.dismissTo('/')} />
        <AnotherFileButton actions={actions} variant="secondary" />
      </EmptyState>
    </ScrollBody>
  );
}
