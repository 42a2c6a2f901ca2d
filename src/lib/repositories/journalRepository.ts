import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { journalEntries } from '@/lib/db/recordTables';
import { containsAllWords } from '@/lib/db/textSearch';
import type { DraftWithAttachments } from '@/lib/domain/photos';
import type { JournalEntry } from '@/lib/domain/records';
import type { PhotoStorage } from '@/lib/platform/photoStorage';

import { saveWithAttachments } from './photoFiles';
import { deletePhotosWithoutPlant, includePhotos, setPhotoOwner, type WithPhotos } from './photoRepository';
import { getRecord, listRecords } from './recordStorage';
import { deleteRecords, saveRecords } from './recordWrites';

export interface JournalFilter {
  /** Null selects the entries of every plant and those of the whole patch. */
  plantId?: string | null;
  searchText?: string;
}

interface JournalPageOptions extends JournalFilter {
  pageSize: number;
  /** The last entry of the previous page. */
  cursor?: JournalEntry | null;
}

/** Returns one page of entries, newest first. */
export async function listJournalEntries(
  database: Database,
  { plantId, searchText = '', pageSize, cursor }: JournalPageOptions,
): Promise<WithPhotos<JournalEntry>[]> {
  const { date, createdAt, id } = journalEntries;
  const condition = and(
    plantId ? eq(journalEntries.plantId, plantId) : undefined,
    cursor ? sql`(${date}, ${createdAt}, ${id}) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})` : undefined,
    containsAllWords(journalEntries.text, searchText),
  );
  const entries = await database.orm
    .select()
    .from(journalEntries)
    .where(condition)
    .orderBy(desc(date), desc(createdAt), desc(id))
    .limit(pageSize);
  return includePhotos(database, entries);
}

export async function getJournalEntry(database: Database, entryId: string): Promise<WithPhotos<JournalEntry> | null> {
  const entries = await listRecords(database, 'journalEntry', eq(journalEntries.id, entryId));
  const [entry] = await includePhotos(database, entries);
  return entry ?? null;
}

/** The entry's photos follow it to another plant, so that deleting the previous plant does not delete them. */
export async function saveJournalEntry(
  database: Database,
  photoStorage: PhotoStorage,
  { attachments, ...entry }: DraftWithAttachments<JournalEntry>,
): Promise<void> {
  const owner = { plantId: entry.plantId, pumpkinId: null };
  await saveWithAttachments(database, { photoStorage, attachments, owner }, async (transaction, photoIds) => {
    const previous = await getRecord(transaction, 'journalEntry', entry.id);
    await saveRecords(transaction, 'journalEntry', [{ ...entry, photoIds }]);
    if (!previous) return;

    if (previous.plantId !== entry.plantId) await setPhotoOwner(transaction, photoIds, owner);
    const detachedIds = previous.photoIds.filter((id) => !photoIds.includes(id));
    await deletePhotosWithoutPlant(transaction, detachedIds);
  });
}

export async function deleteJournalEntry(database: Database, entry: JournalEntry): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteRecords(transaction, 'journalEntry', [entry.id]);
    await deletePhotosWithoutPlant(transaction, entry.photoIds);
  });
}
