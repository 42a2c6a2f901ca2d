import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { AiFailure } from './AiFailure';
import { AiProgress } from './AiProgress';
import type { AiRequestProgress } from './useAiRequest';

interface AiToolScreenProps {
  title: string;
  subtitle: string;
  request: AiRequestProgress;
  progressTitle: string;
  progressPhotoUri: string | undefined;
  result: ReactElement | null;
  /** The form. It stays mounted while hidden, because a photo field deletes its files on unmount. */
  children: ReactNode;
}

/** Shows one of an AI tool's form, progress, failure and result. */
export function AiToolScreen({
  title,
  subtitle,
  request: { state, resetRequest },
  progressTitle,
  progressPhotoUri,
  result,
  children,
}: AiToolScreenProps): ReactElement {
  const isIdle = state.status === 'idle';

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        exitButton={isIdle ? 'close' : 'back'}
        onExit={isIdle ? undefined : resetRequest}
      />
      <View style={isIdle && !result ? styles.visible : styles.hidden}>{children}</View>
      {state.status === 'pending' && (
        <AiProgress title={progressTitle} photoUri={progressPhotoUri} onCancel={resetRequest} />
      )}
      {state.status === 'failed' && (
        <AiFailure error={state.error} onRetry={state.retryRequest} onDismiss={resetRequest} />
      )}
      {result}
    </Screen>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
