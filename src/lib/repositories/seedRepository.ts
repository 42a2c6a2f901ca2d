import { v5 as createUuidV5 } from 'uuid';

import type { Database } from '@/lib/db/database';
import { MAX_SEED_QUANTITY } from '@/lib/domain/limits';
import { clampNumber } from '@/lib/domain/numbers';
import type { Seed } from '@/lib/domain/records';
import { sortSeeds } from '@/lib/domain/seeds';

import { getRequiredRecord, listRecords } from './recordStorage';
import { updateRecord } from './recordWrites';

/** The id follows from the pumpkin, so that saving its seeds twice gives one record. */
export function getHarvestedSeedId(pumpkinId: string): string {
  return createUuidV5('seed', pumpkinId);
}

export async function listSeeds(database: Database): Promise<Seed[]> {
  return sortSeeds(await listRecords(database, 'seed'));
}

/** Reads and writes in one transaction, so that each of several quick taps counts. */
export async function changeSeedQuantity(database: Database, seedId: string, change: number): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const seed = await getRequiredRecord(transaction, 'seed', seedId);
    const quantity = clampNumber(seed.quantity + change, 0, MAX_SEED_QUANTITY);
    await updateRecord(transaction, 'seed', seedId, { quantity });
  });
}
