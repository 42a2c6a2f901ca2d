import { storeBilling } from '@modules/store-billing';
import { Platform } from 'react-native';

import type { ApiClient } from '@/lib/api/apiClient';

import { createStoreBilling } from './billing';
import { createFilePicker } from './filePicker';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import type { Services } from './services';
import { createSharing } from './sharing';
import { createSqliteDriver } from './sqliteDriver';
import { createViewCapture } from './viewCapture';

export function createPhoneServices(api: ApiClient): Services {
  const photoStorage = createPhotoStorage();
  return {
    sqlDriver: createSqliteDriver(),
    api,
    network: createNetwork(),
    notifications: createNotifications(),
    photoStorage,
    photoPicker: createPhotoPicker(photoStorage),
    filePicker: createFilePicker(),
    sharing: createSharing(),
    viewCapture: createViewCapture(),
    billing: createStoreBilling(storeBilling, Platform.OS === 'ios' ? 'apple' : 'google'),
  };
}
