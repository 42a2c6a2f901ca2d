import { toAttachments } from '@/lib/domain/photos';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { buildJournalEntry, buildPhoto, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { deleteWithDependents } from './deleteCascade';
import { deleteJournalEntry, getJournalEntry, listJournalEntries, saveJournalEntry } from './journalRepository';
import { listRecords } from './recordStorage';

const plant = buildPlant();
const otherPlant = buildPlant();
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertRecords(database, { plant: [plant, otherPlant] });
});

async function listTexts(options = {}) {
  const entries = await listJournalEntries(database, { pageSize: 10, ...options });
  return entries.map(({ text }) => text);
}

function insertEntries(...overrides) {
  return insertRecords(database, { journalEntry: overrides.map((fields) => buildJournalEntry(fields)) });
}

describe('listJournalEntries', () => {
  it('lists the newest date first, and within a date the entry written last', async () => {
    await insertEntries({ text: 'morning' }, { text: 'evening' }, { text: 'backdated', date: '2026-07-01' });

    expect(await listTexts()).toEqual(['evening', 'morning', 'backdated']);
  });

  it('filters by plant', async () => {
    await insertEntries(
      { text: 'own', plantId: plant.id },
      { text: 'other', plantId: otherPlant.id },
      { text: 'general' },
    );

    expect(await listTexts({ plantId: plant.id })).toEqual(['own']);
  });

  it('pages through entries with equal timestamps without a gap or a repeat', async () => {
    await insertEntries(...['a', 'b', 'c'].map((id) => ({ id, text: id, createdAt: '2026-08-11T00:00:00.000Z' })));
    const firstPage = await listJournalEntries(database, { pageSize: 2 });

    expect(await listTexts({ cursor: firstPage[1] })).toEqual(['a']);
  });

  it.each([
    ['KELP', 'Fed kelp'],
    ['kürbis', 'GROSSER KÜRBIS'],
    ['ТЫКВА', 'тыква растёт'],
    ['ΚΑΡΠΟΣ', 'ο καρπος'],
    ['kelp fed', 'Fed 2 oz of kelp'],
    ["Bertha's", 'Bertha’s stem'],
    ['5%', 'Up 5% today'],
    ['[a]*?', 'Marked [a]*? on the stake'],
    ['🎃', 'First 🎃!'],
  ])('finds %p in %p', async (searchText, text) => {
    await insertEntries({ text }, { text: 'Weeded' });

    expect(await listTexts({ searchText })).toEqual([text]);
  });

  it.each(['%', '_', '*', '?', '[a-z]'])('does not treat %p as a wildcard', async (searchText) => {
    await insertEntries({ text: 'Fed kelp' });

    expect(await listTexts({ searchText })).toEqual([]);
  });

  it('accepts a search of thousands of words', async () => {
    await insertEntries({ text: 'Fed kelp' });

    expect(await listTexts({ searchText: 'kelp '.repeat(5000) })).toEqual(['Fed kelp']);
  });
});

describe("an entry's photo", () => {
  async function insertEntryWithPhoto(owner) {
    const photo = buildPhoto(owner);
    const entry = buildJournalEntry({ plantId: owner.plantId, photoIds: [photo.id] });
    await insertRecords(database, { photo: [photo], journalEntry: [entry] });
    return { ...entry, attachments: toAttachments(entry.photoIds) };
  }

  it('survives the deletion of the plant from which the entry was moved', async () => {
    const pumpkin = buildPumpkin({ plantId: plant.id });
    await insertRecords(database, { pumpkin: [pumpkin] });
    const entry = await insertEntryWithPhoto({ plantId: plant.id, pumpkinId: pumpkin.id });

    await saveJournalEntry(database, createFakePhotoStorage(), { ...entry, plantId: otherPlant.id });
    await deleteWithDependents(database, 'plant', [plant.id]);

    expect((await getJournalEntry(database, entry.id)).photos).toMatchObject([{ plantId: otherPlant.id }]);
  });

  it("stays in the plant's gallery when the entry is deleted", async () => {
    await deleteJournalEntry(database, await insertEntryWithPhoto({ plantId: plant.id }));

    expect(await listRecords(database, 'photo')).toHaveLength(1);
  });

  it('is deleted with an entry that has no plant', async () => {
    await deleteJournalEntry(database, await insertEntryWithPhoto({ plantId: null }));

    expect(await listRecords(database, 'photo')).toEqual([]);
  });

  it('is deleted when it is removed from an entry that has no plant', async () => {
    const entry = await insertEntryWithPhoto({ plantId: null });

    await saveJournalEntry(database, createFakePhotoStorage(), { ...entry, attachments: [] });

    expect(await listRecords(database, 'photo')).toEqual([]);
  });
});
