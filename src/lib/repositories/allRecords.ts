import { sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import type { EntityType, RecordByEntityType } from '@/lib/domain/records';

import { ENTITY_TYPES, listRecords, RECORD_TABLES } from './recordStorage';

export type RecordLists = { [Type in EntityType]: RecordByEntityType[Type][] };

export type RecordCounts = Record<EntityType | 'total', number>;

export async function listAllRecords(database: Database): Promise<RecordLists> {
  const entries = [];
  for (const entityType of ENTITY_TYPES) {
    entries.push([entityType, await listRecords(database, entityType)]);
  }
  return Object.fromEntries(entries) as RecordLists;
}

export async function countAllRecords({ orm }: Database): Promise<RecordCounts> {
  const counts = ENTITY_TYPES.map(
    (entityType) => sql`select ${entityType}, count(*) from ${RECORD_TABLES[entityType]}`,
  );
  const entries = await orm.values<[EntityType, number]>(sql.join(counts, sql` union all `));
  const total = entries.reduce((sum, [, count]) => sum + count, 0);
  return { ...Object.fromEntries(entries), total } as RecordCounts;
}
