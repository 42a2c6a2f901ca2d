import { createApiClient } from '@/lib/api/apiClient';
import type { Services } from '@/lib/platform/services';
import { createFakeBilling } from '@dev/fakes/fakeBilling';
import { createFakeFilePicker } from '@dev/fakes/fakeFilePicker';
import { createFakeNotifications } from '@dev/fakes/fakeNotifications';
import { createFakePhotoPicker } from '@dev/fakes/fakePhotoPicker';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { createFakeServer, type FakeServer } from '@dev/fakes/fakeServer';
import { createFakeSharing } from '@dev/fakes/fakeSharing';
import { createFakeViewCapture } from '@dev/fakes/fakeViewCapture';

import { createMemoryDriver } from './testDatabase';

/** The services of a screen test: real SQLite in memory, and fakes for the rest. */
export async function createTestServices(server: FakeServer = createFakeServer()): Promise<Services> {
  return {
    sqlDriver: await createMemoryDriver(),
    api: createApiClient(server.transport, createFakeSecureStorage()),
    network: server.network,
    notifications: createFakeNotifications(),
    photoStorage: createFakePhotoStorage(),
    photoPicker: createFakePhotoPicker(),
    filePicker: createFakeFilePicker(),
    sharing: createFakeSharing(),
    viewCapture: createFakeViewCapture(),
    billing: createFakeBilling(),
  };
}
