import type { ApiClient } from '@/lib/api/apiClient';
import type { SqlDriver } from '@/lib/db/database';

import type { Billing } from './billing';
import type { FilePicker } from './filePicker';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStorage } from './photoStorage';
import type { Sharing } from './sharing';
import type { ViewCapture } from './viewCapture';

/** Everything that needs a phone, a store or a server. An entry point passes the implementations to AppRoot. */
export interface Services {
  sqlDriver: SqlDriver;
  api: ApiClient;
  network: Network;
  notifications: Notifications;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  sharing: Sharing;
  viewCapture: ViewCapture;
  billing: Billing;
}
