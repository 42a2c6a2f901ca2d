import { createApiClient } from '@/lib/api/apiClient';
import type { HttpTransport } from '@/lib/api/httpTransport';
import type { Session } from '@/lib/api/sessionStorage';
import type { SettingsReplica, SettingsVersion, SyncedSettings } from '@/lib/sync/settingsRecord';
import type { SyncContext } from '@/lib/sync/syncContext';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { FAKE_SESSIONS } from '@dev/fakes/fakeSessions';

import { createTestDatabase } from './testDatabase';

export const SYNCED_SETTINGS: SyncedSettings = {
  units: 'imperial',
  lengthUnit: 'in',
  defaultSeason: null,
  displayName: '',
  formulaId: 'gpc-2025',
};

function createMemorySettings(): SettingsReplica {
  let currentFields = SYNCED_SETTINGS;
  let currentVersion: SettingsVersion | null = null;
  return {
    getFields: () => currentFields,
    getVersion: () => currentVersion,
    async saveVersion(version, fields = currentFields) {
      currentVersion = version;
      currentFields = fields;
    },
  };
}

/** A signed-in device without screens: the real API client and sync code over SQLite in memory. */
export async function createSyncContext(
  transport: HttpTransport,
  session: Session = FAKE_SESSIONS.signedIn,
  database?: SyncContext['database'],
): Promise<SyncContext> {
  const api = createApiClient(transport, createFakeSecureStorage());
  await api.sessionStorage.saveSession(session);
  return {
    api,
    database: database ?? (await createTestDatabase()),
    photoStorage: createFakePhotoStorage(),
    settings: createMemorySettings(),
    ownerId: session.account.userId,
    signal: new AbortController().signal,
  };
}
