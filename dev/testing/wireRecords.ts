import type { SyncRecord, SyncRequest } from '@/lib/api/generated/types.gen';
import type { EntityType, StoredRecord } from '@/lib/domain/records';
import type { FakeServer } from '@dev/fakes/fakeServer';
import { FAKE_USER_ID } from '@dev/fakes/fakeSessions';

export function buildWireRecord(entityType: SyncRecord['entityType'], record: StoredRecord): SyncRecord {
  return { ...record, entityType, ownerId: FAKE_USER_ID, deleted: false } as SyncRecord;
}

export function buildWireTombstone(entityType: EntityType, { id, createdAt, updatedAt }: StoredRecord): SyncRecord {
  return { id, createdAt, updatedAt, entityType, ownerId: FAKE_USER_ID, deleted: true };
}

export function listSyncRequests(server: FakeServer): SyncRequest[] {
  return server.listRequests('POST /sync').map((request) => request.body as SyncRequest);
}

export function listPushedRecords(server: FakeServer): SyncRecord[] {
  return listSyncRequests(server).flatMap((request) => request.changes);
}
