import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAuthenticatedClient, createClient } from '../../testing/testServer';
import { createProClient } from '../entitlement/testing/proClient';
import {
  createPublishedPumpkin,
  deleteAllEntries,
  getPage,
  insertWeights,
  publishPumpkin,
  syncPumpkin,
} from './testing/entries';

const client = await createProClient();
const otherClient = await createProClient();

beforeEach(deleteAllEntries);

describe.each([
  ['GET', '/leaderboard?season=2026'],
  ['POST', '/leaderboard'],
  ['DELETE', '/leaderboard/3f2b8c1e-5d4a-4c6b-9e7f-0a1b2c3d4e5f'],
])('access to %s %s', (method, url) => {
  it('requires Pro', async () => {
    const freeClient = await createAuthenticatedClient();

    expect(await freeClient.sendRequest(method, url)).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });
});

describe('GET /leaderboard', () => {
  it.each(['', 'season=', 'season=abc', 'season=99999', 'season=2026&cursor=abc', 'season=2026&event=%00'])(
    'answers 422 for the query %j',
    async (query) => {
      expect(await client.get(`/leaderboard?${query}`)).toMatchObject({ status: 422 });
    },
  );
});

describe('privacy', () => {
  it('puts no e-mail address or account id in any response', async () => {
    const owner = await createProClient();
    const signUp = await owner.post('/auth/signup', { email: 'private@example.com', password: 'a long test password' });
    const ownerClient = createClient(undefined, signUp.body);
    const { entry } = await createPublishedPumpkin(ownerClient);

    const responseText = JSON.stringify([entry, await getPage(ownerClient), await getPage(client)]);

    expect(responseText).not.toMatch(new RegExp(`@|${owner.userId}|${client.userId}`));
  });

  it('shows other growers only the public fields', async () => {
    await createPublishedPumpkin(otherClient);

    expect((await getPage(client)).entries).toEqual([
      {
        id: expect.any(String),
        rank: 1,
        isOwn: false,
        competitionName: 'Valley Fair',
        seasonYear: 2026,
        weightLb: 1050,
        resultType: 'official',
        growerDisplayName: 'Maple Hill',
        pumpkinLabel: 'Moose',
        publishedAt: expect.any(String),
      },
    ]);
  });
});

describe('POST /leaderboard', () => {
  it('returns the entry with its rank in the season', async () => {
    await insertWeights([1112.5, 900]);
    const pumpkin = await syncPumpkin(client);

    const { body } = await publishPumpkin(client, pumpkin);

    expect(body).toMatchObject({ pumpkinId: pumpkin.id, isOwn: true, weightLb: 1050, rank: 2 });
  });

  it.each([1, 1624.8, 754.5 / 0.4536, 3000])('keeps the weight %d lb exactly', async (actualWeightLb) => {
    const { entry } = await createPublishedPumpkin(client, { actualWeightLb });

    expect(entry.weightLb).toBe(actualWeightLb);
  });

  it.each([
    ['  Maple \n Hill\u0000', 'Maple Hill'],
    ["O'Brien & Søn 🎃", "O'Brien & Søn 🎃"],
    ['@giantgrower', '@giantgrower'],
  ])('stores the display name %j as %j', async (growerDisplayName, expected) => {
    const { body } = await publishPumpkin(client, await syncPumpkin(client), { growerDisplayName });

    expect(body.growerDisplayName).toBe(expected);
  });

  it('replaces the entry of a pumpkin that is published again', async () => {
    const { pumpkin, entry } = await createPublishedPumpkin(client);

    await publishPumpkin(client, pumpkin, { competitionName: 'Lakeside Giants' });

    expect(await getPage(client, { event: 'Lakeside Giants' })).toMatchObject({
      entries: [{ id: entry.id }],
      eventNames: ['Lakeside Giants'],
    });
  });

  it.each([
    [{ weightLb: 0.5 }, 'The leaderboard takes weights from 1 to 3,000 lb.'],
    [{ weightLb: 3000.5 }, 'The leaderboard takes weights from 1 to 3,000 lb.'],
    [{ weightLb: 1051 }, 'The weight saved for this pumpkin is different. Check it, then publish again.'],
    [{ growerDisplayName: undefined }, 'Add a display name before you publish.'],
    [{ growerDisplayName: '' }, 'Add a display name before you publish.'],
    [{ growerDisplayName: ' \u200b ' }, 'Add a display name before you publish.'],
    [{ growerDisplayName: 'a'.repeat(41) }, 'Use a display name of up to 40 characters.'],
    [{ growerDisplayName: 'jo@example.com' }, 'Use a display name without an e-mail address: everyone can see it.'],
    [{ competitionName: ' ' }, 'Add an event name before you publish.'],
    [{ pumpkinLabel: '' }, 'Add a pumpkin name before you publish.'],
  ])('rejects a request with %j', async (overrides, message) => {
    const response = await publishPumpkin(client, await syncPumpkin(client), overrides);

    expect(response).toMatchObject({ status: 422, body: { code: 'entry_rejected', message } });
  });

  it.each([
    [{ status: 'picked' }, 'Record the weigh-off for this pumpkin before you publish it.'],
    [{ actualWeightLb: null }, 'Record the weigh-off for this pumpkin before you publish it.'],
    [{ deleted: true }, 'This pumpkin was deleted, so it cannot be published.'],
  ])('rejects a pumpkin with %j', async (overrides, message) => {
    const response = await publishPumpkin(client, await syncPumpkin(client, overrides), { weightLb: 1050 });

    expect(response).toMatchObject({ status: 422, body: { code: 'entry_rejected', message } });
  });

  it("treats another account's pumpkin as not synced", async () => {
    const { body } = await publishPumpkin(client, await syncPumpkin(otherClient));

    expect(body.message).toBe('This pumpkin has not synced yet. Sync, then publish again.');
  });

  it('answers invalid_request for a malformed pumpkinId', async () => {
    const response = await publishPumpkin(client, { id: 'P1', actualWeightLb: 1050 });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_request' } });
  });
});

describe('DELETE /leaderboard/:id', () => {
  it.each([
    [204, 'an own entry', client],
    [404, "another account's entry", otherClient],
  ])('answers %i for %s', async (status, _description, owner) => {
    const { entry } = await createPublishedPumpkin(owner);

    expect(await client.delete(`/leaderboard/${entry.id}`)).toMatchObject({ status });
  });

  it('withdraws an own entry', async () => {
    const { entry } = await createPublishedPumpkin(client);

    await client.delete(`/leaderboard/${entry.id}`);

    expect((await getPage(client)).entries).toEqual([]);
  });

  it("keeps another account's entry", async () => {
    const { entry } = await createPublishedPumpkin(otherClient);

    await client.delete(`/leaderboard/${entry.id}`);

    expect((await getPage(client)).entries).toHaveLength(1);
  });

  it('answers 404 for an unknown id', async () => {
    expect(await client.delete(`/leaderboard/${randomUUID()}`)).toMatchObject({ status: 404 });
  });
});
