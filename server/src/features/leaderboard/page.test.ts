import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createProClient } from '../entitlement/testing/proClient';
import { createPublishedPumpkin, deleteAllEntries, getPage, insertEntries, insertWeights } from './testing/entries';

const client = await createProClient();

beforeEach(deleteAllEntries);

function listRanksAndWeights(entries) {
  return entries.map(({ rank, weightLb }) => [rank, weightLb]);
}

/** Returns 2000, 1999, 1998 and so on. */
function listDescendingWeights(count) {
  return Array.from({ length: count }, (_, index) => 2000 - index);
}

async function getAllPages(query = {}) {
  const pages = [await getPage(client, query)];
  while (pages.at(-1).nextCursor) pages.push(await getPage(client, { ...query, cursor: pages.at(-1).nextCursor }));
  return pages;
}

describe('ranks', () => {
  it('returns an empty page for a season without entries', async () => {
    await insertEntries([{ weightLb: 900, seasonYear: 2025, accountId: client.userId }]);

    expect(await getPage(client)).toEqual({
      entries: [],
      ownEntries: [],
      eventNames: [],
      entryCount: 0,
      rankedEntryCount: 0,
      nextCursor: null,
    });
  });

  it('gives equal weights one rank and skips the next', async () => {
    await insertWeights([900, 1112.5, 1500, 1112.5]);

    const { entries } = await getPage(client);

    expect(listRanksAndWeights(entries)).toEqual([
      [1, 1500],
      [2, 1112.5],
      [2, 1112.5],
      [4, 900],
    ]);
  });

  it.each(['damaged', 'exhibition', 'unofficial'])(
    'ranks an official 2,015 lb first and lists a 2,520 lb %s result without a rank',
    async (resultType) => {
      await createPublishedPumpkin(client, { actualWeightLb: 2520, resultType });
      await createPublishedPumpkin(client, { actualWeightLb: 2015, resultType: 'official' });

      const { entries } = await getPage(client);

      expect(entries).toMatchObject([
        { weightLb: 2520, rank: null, resultType },
        { weightLb: 2015, rank: 1, resultType: 'official' },
      ]);
    },
  );

  it('counts ranked entries separately', async () => {
    await insertEntries([{ weightLb: 900 }, { weightLb: 800 }, { weightLb: 700, resultType: 'damaged' }]);

    expect(await getPage(client)).toMatchObject({ entryCount: 3, rankedEntryCount: 2 });
  });

  it('equals 1 plus the number of heavier official entries on every page', async () => {
    const entryArbitrary = fc.record({
      weightLb: fc.integer({ min: 400, max: 440 }).map((weightKg) => weightKg / 0.4536),
      resultType: fc.constantFrom('official', 'official', 'damaged'),
    });
    const property = fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1, maxLength: 160, size: 'max' }),
      async (rows) => {
        await deleteAllEntries();
        await insertEntries(rows.map((row, index) => (index % 20 === 0 ? { ...row, accountId: client.userId } : row)));

        const entries = (await getAllPages()).flatMap((page) => [...page.entries, ...page.ownEntries]);

        for (const { rank, weightLb, resultType } of entries) {
          const heavierRows = rows.filter((row) => row.resultType === 'official' && row.weightLb > weightLb);
          expect(rank).toBe(resultType === 'official' ? heavierRows.length + 1 : null);
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});

describe('paging', () => {
  it.each([
    [50, [50]],
    [51, [50, 1]],
    [120, [50, 50, 20]],
  ])('splits %i entries into pages of %j', async (entryCount, expectedLengths) => {
    await insertWeights(listDescendingWeights(entryCount));

    expect((await getAllPages()).map((page) => page.entries.length)).toEqual(expectedLengths);
  });

  it('returns each entry once when a tie spans pages', async () => {
    await insertWeights(Array(120).fill(754.5 / 0.4536));

    const ids = (await getAllPages()).flatMap((page) => page.entries.map(({ id }) => id));

    expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
  });

  it('repeats no entry when a heavier one is published between pages', async () => {
    await insertWeights(listDescendingWeights(51));
    const { nextCursor } = await getPage(client);
    await insertWeights([2500]);

    const { entries } = await getPage(client, { cursor: nextCursor });

    expect(listRanksAndWeights(entries)).toEqual([[52, 1950]]);
  });

  it('treats an empty event and cursor as absent', async () => {
    await insertWeights([900]);

    expect((await getPage(client, { event: '', cursor: '' })).entries).toHaveLength(1);
  });
});

describe('own entries', () => {
  it("marks only the viewer's entries as own", async () => {
    await insertEntries([{ weightLb: 1200 }, { weightLb: 1050, accountId: client.userId }]);

    expect((await getPage(client)).entries).toMatchObject([{ isOwn: false }, { isOwn: true }]);
  });

  it('returns the rank and pumpkinId of an entry beyond the page', async () => {
    await insertWeights(listDescendingWeights(70));
    const { pumpkin } = await createPublishedPumpkin(client);

    expect((await getPage(client)).ownEntries).toMatchObject([{ rank: 71, pumpkinId: pumpkin.id }]);
  });

  it.each([
    ['the closest heavier entry', [1742.5, 1518, 1306, 1112.5, 987], { rank: 4, weightLb: 1112.5 }],
    ['the shared rank of a tie ahead', [1500, 1200, 1200], { rank: 2, weightLb: 1200 }],
    ['ahead of a tie with the own entry', [1500, 1050], { rank: 1, weightLb: 1500 }],
    ['null in first place', [1050, 900], null],
  ])('sets nextBetterRank to %s', async (_description, otherWeightsLb, expected) => {
    await insertWeights(otherWeightsLb);
    await createPublishedPumpkin(client, { actualWeightLb: 1050 });

    expect((await getPage(client)).ownEntries[0].nextBetterRank).toEqual(expected);
  });

  it('skips unranked entries for nextBetterRank', async () => {
    await insertEntries([{ weightLb: 1500 }, { weightLb: 1100, resultType: 'damaged' }]);
    await createPublishedPumpkin(client, { actualWeightLb: 1050 });

    expect((await getPage(client)).ownEntries[0].nextBetterRank).toEqual({ rank: 1, weightLb: 1500 });
  });

  it('gives an unranked entry no nextBetterRank', async () => {
    await insertWeights([1500]);
    await createPublishedPumpkin(client, { resultType: 'exhibition' });

    expect((await getPage(client)).ownEntries).toMatchObject([{ rank: null, nextBetterRank: null }]);
  });
});

describe('events', () => {
  it.each([
    ['Valley Fair', 'valley fair'],
    ['Valley Fair', '  VALLEY\u00a0  FAIR '],
    ['Lake Side Giants', 'Lakeside Giants'],
    ['Großes Kürbiswiegen', 'GROSSES KU\u0308RBISWIEGEN'],
  ])('matches the event %j with the filter %j', async (competitionName, event) => {
    await insertEntries([
      { weightLb: 900, competitionName },
      { weightLb: 800, competitionName: 'Other' },
    ]);

    expect((await getPage(client, { event })).entries).toMatchObject([{ competitionName }]);
  });

  it('does not treat % as a wildcard', async () => {
    await insertWeights([900]);

    expect((await getPage(client, { event: '%' })).entries).toEqual([]);
  });

  it('ranks and counts within the filtered event', async () => {
    await insertEntries([{ weightLb: 1500 }, { weightLb: 1200, competitionName: 'Other', accountId: client.userId }]);
    await createPublishedPumpkin(client, { actualWeightLb: 1050 });

    expect(await getPage(client, { event: 'Valley Fair' })).toMatchObject({
      entryCount: 2,
      ownEntries: [{ rank: 2, nextBetterRank: { rank: 1, weightLb: 1500 } }],
    });
  });

  it('lists an event once, in its most frequent spelling', async () => {
    const names = ['VALLEY FAIR', 'Valley Fair', 'Valley Fair', 'valleyfair'];
    await insertEntries(names.map((competitionName) => ({ weightLb: 900, competitionName })));

    expect((await getPage(client)).eventNames).toEqual(['Valley Fair']);
  });

  it('lists all events, largest first, while one is filtered', async () => {
    const names = ['Apple Days', 'Valley Fair', 'Valley Fair'];
    await insertEntries(names.map((competitionName) => ({ weightLb: 900, competitionName })));

    expect((await getPage(client, { event: 'Apple Days' })).eventNames).toEqual(['Valley Fair', 'Apple Days']);
  });
});
