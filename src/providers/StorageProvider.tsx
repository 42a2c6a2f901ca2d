import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { FailureScreen } from '@/components/layout/FailureScreen';
import { DatabaseContext } from '@/hooks/useDatabase';
import { refreshLocalQueries } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import type { DatabaseConnection } from '@/lib/db/database';
import { NewerSchemaError } from '@/lib/db/migrateDatabase';
import { openDatabase } from '@/lib/db/openDatabase';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { useLeaderboardStore } from '@/stores/leaderboardStore';
import { expireMissingSession, restoreSession } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { FONT_FILES } from '@/theme/typography';

function describeOpenFailure(error: Error | null): string {
  if (error instanceof NewerSchemaError) {
    return 'Your records were saved by a newer Overtop, and have not been touched. Update the app to open them.';
  }
  return 'Your records have not been touched. Check that your phone has free space, then try again.';
}

/** Keeps the splash screen up until the fonts, the stored state and the database are ready. */
export function StorageProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  async function openStorage(): Promise<DatabaseConnection> {
    await Promise.all([
      useSettingsStore.persist.rehydrate(),
      useEntitlementStore.persist.rehydrate(),
      useLeaderboardStore.persist.rehydrate(),
      restoreSession(services.api),
    ]);
    const database = await openDatabase(services.sqlDriver);
    await expireMissingSession(database);
    database.subscribeToCommits(() => refreshLocalQueries(queryClient));
    return database;
  }

  const storage = useQuery({
    queryKey: ['storage'],
    queryFn: openStorage,
    staleTime: 'static',
    structuralSharing: false,
  });
  const isLoading = storage.isPending || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (!storage.data) {
    return (
      <FailureScreen
        title="Your garden did not open"
        message={describeOpenFailure(storage.error)}
        onRetry={storage.refetch}
      />
    );
  }
  return <DatabaseContext value={storage.data}>{children}</DatabaseContext>;
}
