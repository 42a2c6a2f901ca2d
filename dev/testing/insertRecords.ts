import type { Database } from '@/lib/db/database';
import type { EntityType, RecordByEntityType } from '@/lib/domain/records';
import { ENTITY_TYPES, storeRecords } from '@/lib/repositories/recordStorage';
import { queueChanges } from '@/lib/repositories/recordWrites';

export type RecordFixtures = { [Type in EntityType]?: RecordByEntityType[Type][] };

/** Stores built records with their own timestamps, queued for sync like any local edit. */
export async function insertRecords(database: Database, fixtures: RecordFixtures): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const entityType of ENTITY_TYPES) {
      const records = fixtures[entityType];
      if (!records) continue;
      await storeRecords(transaction, entityType, records);
      await queueChanges(transaction, entityType, records);
    }
  });
}
