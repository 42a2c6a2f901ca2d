import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// expo-router/testing-library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// jest-expo's mock of the native module lacks performHapticsAsync.
jest.mock('expo-haptics');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }];
  const calendars = [{ firstWeekday: 1, uses24hourClock: false }];
  return { getLocales: () => locales, useLocales: () => locales, useCalendars: () => calendars };
});

configure({ asyncUtilTimeout: 3000 });
