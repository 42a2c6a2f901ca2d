import { and, eq, inArray, ne, sql, sum } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { photoFiles } from './tables';

export async function sumQuotaBytes(
  executor: QueryExecutor,
  ownerId: string,
  excludedPhotoId: string,
): Promise<number> {
  const [row] = await executor
    .select({ quotaBytes: sum(photoFiles.quotaBytes) })
    .from(photoFiles)
    .where(and(eq(photoFiles.ownerId, ownerId), ne(photoFiles.id, excludedPhotoId)));
  return Number(row?.quotaBytes ?? 0);
}

/** Returns those of `photoIds` that have a file. */
export async function listStoredPhotoIds(
  executor: QueryExecutor,
  ownerId: string,
  photoIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ id: photoFiles.id })
    .from(photoFiles)
    .where(and(eq(photoFiles.ownerId, ownerId), inArray(photoFiles.id, photoIds)));
  return rows.map((row) => row.id);
}

export async function upsertPhotoRow(executor: QueryExecutor, row: typeof photoFiles.$inferInsert): Promise<void> {
  await executor
    .insert(photoFiles)
    .values(row)
    .onConflictDoUpdate({ target: [photoFiles.ownerId, photoFiles.id], set: { quotaBytes: row.quotaBytes } });
}

export async function deletePhotoRows(executor: QueryExecutor, ownerId: string, photoIds: string[]): Promise<void> {
  await executor.delete(photoFiles).where(and(eq(photoFiles.ownerId, ownerId), inArray(photoFiles.id, photoIds)));
}

/** Copies the rows of the photos that the target account lacks, and returns their ids. */
export async function copyPhotoRows(executor: QueryExecutor, sourceId: string, targetId: string): Promise<string[]> {
  const { rows } = await executor.execute<{ id: string }>(sql`
    INSERT INTO photo_files (owner_id, id, quota_bytes)
    SELECT ${targetId}, id, quota_bytes FROM photo_files WHERE owner_id = ${sourceId}
    ON CONFLICT DO NOTHING
    RETURNING id`);
  return rows.map((row) => row.id);
}

export async function listTombstonedPhotoIds(executor: QueryExecutor, ownerId: string): Promise<string[]> {
  const { rows } = await executor.execute<{ id: string }>(sql`
    SELECT id FROM photo_files JOIN sync_records USING (owner_id, id)
    WHERE owner_id = ${ownerId} AND record->>'deleted' = 'true'`);
  return rows.map((row) => row.id);
}
