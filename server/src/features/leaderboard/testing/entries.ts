import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildPumpkin } from '../../../../dev/recordBuilders';
import { createAuthenticatedClient, database } from '../../../testing/testServer';
import { normalizeEventName } from '../events';
import { leaderboardEntries } from '../tables';

const DEFAULT_FIELDS = {
  competitionName: 'Valley Fair',
  seasonYear: 2026,
  growerDisplayName: 'Maple Hill',
  pumpkinLabel: 'Moose',
};

export async function deleteAllEntries() {
  await database.delete(leaderboardEntries);
}

/** Inserts entries directly. Those without an `accountId` belong to a new account. */
export async function insertEntries(entries) {
  const { userId } = await createAuthenticatedClient();
  const rows = entries.map((entry) => {
    const row = { ...DEFAULT_FIELDS, accountId: userId, pumpkinId: randomUUID(), resultType: 'official', ...entry };
    return { ...row, eventKey: normalizeEventName(row.competitionName) };
  });
  await database.insert(leaderboardEntries).values(rows);
}

export function insertWeights(weightsLb) {
  return insertEntries(weightsLb.map((weightLb) => ({ weightLb })));
}

/** Syncs a pumpkin, which is weighed at 1,050 lb unless `overrides` differs. */
export async function syncPumpkin(client, overrides = {}) {
  const pumpkin = buildPumpkin({
    status: 'weighed',
    actualWeightLb: 1050,
    updatedAt: '2024-10-01T00:00:00.000Z',
    ...overrides,
  });
  const { body } = await client.post('/sync', { since: null, changes: [pumpkin] });
  expect(body.rejectedChanges).toEqual([]);
  return pumpkin;
}

export function syncPumpkinEdit(client, pumpkin, changes) {
  return syncPumpkin(client, { ...pumpkin, updatedAt: '2024-10-02T00:00:00.000Z', ...changes });
}

export function publishPumpkin(client, pumpkin, overrides = {}) {
  const request = { ...DEFAULT_FIELDS, pumpkinId: pumpkin.id, weightLb: pumpkin.actualWeightLb, ...overrides };
  return client.post('/leaderboard', request);
}

export async function createPublishedPumpkin(client, overrides = {}) {
  const pumpkin = await syncPumpkin(client, overrides);
  const { status, body: entry } = await publishPumpkin(client, pumpkin);
  expect(status).toBe(200);
  return { pumpkin, entry };
}

export async function getPage(client, query = {}) {
  const { body } = await client.get(`/leaderboard?${new URLSearchParams({ season: '2026', ...query })}`);
  return body;
}
