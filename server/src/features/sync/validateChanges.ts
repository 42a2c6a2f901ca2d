import { z } from 'zod';
import { formatValidationError } from '../../http/errors';
import { syncRecordSchema, type SyncRecord } from './recordSchemas';
import type { RejectedChange } from './routes';

export interface ValidatedChanges {
  records: SyncRecord[];
  rejectedChanges: RejectedChange[];
}

const changeIdentitySchema = z.object({ id: z.string() }).catch({ id: '' });

/** Splits pushed changes into records that are ready to store and rejections. Unknown keys are stripped. */
export function validateChanges(changes: unknown[], ownerId: string, serverTime: Date): ValidatedChanges {
  const recordsById = new Map<string, SyncRecord>();
  const rejectedChanges: RejectedChange[] = [];

  for (const change of changes) {
    const { data: record, error } = syncRecordSchema.safeParse(change);
    if (error) {
      rejectedChanges.push({ id: changeIdentitySchema.parse(change).id, message: formatValidationError(error) });
    } else if (recordsById.has(record.id)) {
      rejectedChanges.push({ id: record.id, message: 'id: Must appear only once in changes' });
    } else {
      record.ownerId = ownerId;
      // A fast client clock must not win against edits that are made later.
      if (Date.parse(record.updatedAt) > serverTime.getTime()) record.updatedAt = serverTime.toISOString();
      recordsById.set(record.id, record);
    }
  }

  return { records: [...recordsById.values()], rejectedChanges };
}
