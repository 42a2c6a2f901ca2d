import { between, gte } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { competitions } from '@/lib/db/recordTables';
import type { Competition, LocalDate } from '@/lib/domain/records';

import { listRecords } from './recordStorage';

/** Both bounds are inclusive. */
export function listWeighOffsBetween(
  database: Database,
  fromDate: LocalDate,
  toDate: LocalDate,
): Promise<Competition[]> {
  return listRecords(database, 'competition', between(competitions.date, fromDate, toDate));
}

export async function findNextWeighOff({ orm }: Database, today: LocalDate): Promise<Competition | null> {
  const [competition] = await orm
    .select()
    .from(competitions)
    .where(gte(competitions.date, today))
    .orderBy(competitions.date, competitions.createdAt)
    .limit(1);
  return competition ?? null;
}
