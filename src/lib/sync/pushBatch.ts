import type { SyncRecord } from '@/lib/api/generated/types.gen';
import { omitDeviceFields } from '@/lib/domain/photos';
import { listPendingChanges, markChangeRejected, type LocalChange } from '@/lib/repositories/syncRepository';

import { getPendingSettings } from './settingsRecord';
import type { SyncContext } from './syncContext';

const MAX_BATCH_SIZE = 500;
/** In UTF-16 code units. Far below the server's 10 MB, so that a slow connection sends a batch within the timeout. */
const MAX_BATCH_JSON_LENGTH = 250_000;

export interface PushBatch {
  records: SyncRecord[];
  /** More changes may be queued behind this batch. */
  hasMore: boolean;
}

function toWireRecord(change: LocalChange, ownerId: string): SyncRecord {
  if (change.deleted || change.entityType !== 'photo') return { ...change, ownerId };
  return { ...omitDeviceFields(change), entityType: 'photo', deleted: false, ownerId };
}

export async function readPushBatch({ database, settings, ownerId }: SyncContext): Promise<PushBatch> {
  const settingsRecord = getPendingSettings(settings, ownerId);
  const records: SyncRecord[] = settingsRecord ? [settingsRecord] : [];
  const limit = MAX_BATCH_SIZE - records.length;
  const changes = await listPendingChanges(database, limit);

  let batchLength = 0;
  for (const change of changes) {
    const record = toWireRecord(change, ownerId);
    const recordLength = JSON.stringify(record).length;
    if (recordLength > MAX_BATCH_JSON_LENGTH) {
      await markChangeRejected(database, record.id, 'It is too large to back up.');
      continue;
    }
    batchLength += recordLength;
    if (batchLength > MAX_BATCH_JSON_LENGTH) return { records, hasMore: true };
    records.push(record);
  }
  return { records, hasMore: changes.length === limit };
}
