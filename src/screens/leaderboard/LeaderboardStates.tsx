import { router } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ErrorState } from '@/components/layout/ErrorState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeApiError, hasErrorCode, hasErrorKind } from '@/lib/api/apiError';

import type { Leaderboard } from './useLeaderboard';

interface StateProps {
  leaderboard: Leaderboard;
  onRetry: () => void;
}

/** Says when the list was fetched, if it may be out of date. */
export function CacheNotice({ leaderboard: { error, fetchedAt }, onRetry }: StateProps): ReactElement | null {
  const { formatDateTime } = useFormatter();
  const isOffline = !useIsOnline() || hasErrorKind(error, 'offline');
  if (fetchedAt === null || (!isOffline && !error)) return null;

  const timestampText = `Last updated ${formatDateTime(fetchedAt)}`;
  if (isOffline) return <Notice tone="offline" message={`Offline. ${timestampText}`} />;
  return (
    <View style={styles.noticeLine}>
      <View style={styles.notice}>
        <Notice tone="warning" message={`Could not refresh. ${timestampText}`} />
      </View>
      <TextButton label={hasErrorCode(error, 'unauthorized') ? 'Sign in' : 'Retry'} onPress={onRetry} />
    </View>
  );
}

export function EmptyLeaderboard({ leaderboard: { firstPage, error }, onRetry }: StateProps): ReactElement {
  if (firstPage) {
    return (
      <EmptyState
        artwork={<IconArtwork icon={Medal} />}
        title="No results yet"
        message="Nobody has published one here. Weigh your giant and take first place."
      >
        <Button label="Your competitions" onPress={() => router.dismissTo('/competitions')} />
      </EmptyState>
    );
  }
  if (!error) return <Skeleton shape="rows" />;
  if (hasErrorCode(error, 'unauthorized')) {
    return (
      <EmptyState
        artwork={<IconArtwork icon={Medal} />}
        title="You are signed out"
        message="Sign in to see how your giant ranks among other growers' results."
      >
        <Button label="Sign in" onPress={onRetry} />
      </EmptyState>
    );
  }
  return <ErrorState message={describeApiError(error, ['pro_required'])} onRetry={onRetry} />;
}

export function NextPageFooter({ nextPageState, loadNextPage }: Leaderboard): ReactElement | null {
  if (nextPageState === 'none') return null;
  return (
    <View style={styles.footer}>
      {nextPageState === 'failed' && (
        <Notice tone="error" message="More results did not load. Check your connection." />
      )}
      <Button
        label="Show more"
        variant="secondary"
        isCompact
        isPending={nextPageState === 'loading'}
        onPress={loadNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  noticeLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  notice: { flex: 1 },
  footer: { gap: 8, marginTop: 12 },
});
