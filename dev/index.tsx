import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createPhoneServices } from '@/lib/platform/phoneServices';

const services = createPhoneServices();

// End-to-end tests arrange and inspect the device's state through this global.
if (Platform.OS === 'web') Object.assign(globalThis, { overtopServices: services });

registerRootComponent(() => <AppRoot services={services} />);
