import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/lib/platform/services';
import { AppProviders } from '@/providers/AppProviders';

void preventAutoHideAsync();

const routeModules = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
