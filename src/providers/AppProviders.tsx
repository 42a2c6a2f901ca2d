import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/platform/services';

import { LocaleProvider } from './LocaleProvider';
import { StorageProvider } from './StorageProvider';
import { SyncProvider } from './SyncProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Queries run without a connection, and a failed one waits for the grower's Retry. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <StorageProvider>
                  <SyncProvider>
                    <LocaleProvider>{children}</LocaleProvider>
                  </SyncProvider>
                </StorageProvider>
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
