import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createPhoneServices } from '@/lib/platform/phoneServices';

import { createBrowserServices } from './browser/browserServices';
import { createDevApiClient } from './devApiClient';
import { createFakeBilling } from './fakes/fakeBilling';
import { registerFakeStoreControl } from './fakes/fakeStoreControl';

const isBrowser = Platform.OS === 'web';

const services = {
  ...createPhoneServices(createDevApiClient()),
  ...(isBrowser && createBrowserServices()),
  billing: createFakeBilling(),
};

registerFakeStoreControl(services.billing);

// End-to-end tests arrange and inspect the device's state through this global.
if (isBrowser) Object.assign(globalThis, { overtopServices: services });

registerRootComponent(() => <AppRoot services={services} />);
