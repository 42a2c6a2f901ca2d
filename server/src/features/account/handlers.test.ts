import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildPlant, buildPumpkin } from '../../../dev/recordBuilders';
import { createRegisteredClient, isAccessTokenValid, PASSWORD, requestSignIn } from '../../testing/accounts';
import { pushChanges, uploadPhoto } from '../../testing/requests';
import { createClient, createTestApp, database, mediaDirectory } from '../../testing/testServer';
import { upsertRecords } from '../sync/queries';

async function createClientWithData() {
  const client = await createRegisteredClient();
  const plant = buildPlant({ seasonYear: 2024 });
  const pumpkin = buildPumpkin({ plantId: plant.id, status: 'weighed', actualWeightLb: 1050 });
  await pushChanges(client, [plant, pumpkin]);
  await uploadPhoto(client, randomUUID());
  await client.post('/entitlement/verify', { billingProvider: 'apple', receipt: `dev:${randomUUID()}` });
  await client.post('/leaderboard', {
    pumpkinId: pumpkin.id,
    competitionName: 'County Fair',
    seasonYear: 2024,
    weightLb: 1050,
    growerDisplayName: 'Robin',
    pumpkinLabel: 'P1',
  });
  return client;
}

async function listTablesContaining(text: string) {
  const { rows } = await database.execute(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  const tableNames = [];
  for (const { tablename } of rows) {
    const matches = await database.execute(
      sql`SELECT FROM ${sql.identifier(tablename)} AS item WHERE strpos(item::text, ${text}) > 0`,
    );
    if (matches.rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function countBlockedQueries() {
  const { rowCount } = await database.execute(
    sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

describe('DELETE /me', () => {
  it.each(['userId', 'email'])('leaves the %s in no table', async (fieldName) => {
    const client = await createClientWithData();
    await requestSignIn(client.email);

    await client.delete('/me');

    expect(await listTablesContaining(client[fieldName])).toEqual([]);
  });

  it("keeps another account's rows", async () => {
    const [client, other] = await Promise.all([createClientWithData(), createClientWithData()]);

    await client.delete('/me');

    expect(await listTablesContaining(other.userId)).toEqual([
      'accounts',
      'leaderboard_entries',
      'photo_files',
      'purchases',
      'sync_records',
      'token_pairs',
    ]);
  });

  it("deletes only the account's own photo directory", async () => {
    const [client, other] = await Promise.all([createClientWithData(), createClientWithData()]);

    await client.delete('/me');

    const directoryNames = await readdir(mediaDirectory);
    expect(directoryNames).not.toContain(client.userId);
    expect(directoryNames).toContain(other.userId);
  });

  it('signs out the other devices', async () => {
    const client = await createRegisteredClient();
    const { body: otherDevice } = await requestSignIn(client.email);

    await client.delete('/me');

    expect(await isAccessTokenValid(otherDevice.accessToken)).toBe(false);
  });

  it('leaves no file from a concurrent upload', async () => {
    const client = await createRegisteredClient();

    await Promise.all([uploadPhoto(client, randomUUID()), client.delete('/me'), uploadPhoto(client, randomUUID())]);

    expect(await readdir(mediaDirectory)).not.toContain(client.userId);
  });

  it('leaves no record from a push that commits while the deletion waits', async () => {
    const client = await createRegisteredClient();

    const { deletion } = await database.transaction(async (transaction) => {
      await upsertRecords(transaction, client.userId, [buildPlant()]);
      const deletion = client.delete('/me');
      await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(1);
      return { deletion };
    });
    await deletion;

    expect(await listTablesContaining(client.userId)).toEqual([]);
  });

  it('leaves no record from a push that was authenticated before it', async () => {
    const client = await createRegisteredClient();
    await client.delete('/me');

    await Promise.allSettled([upsertRecords(database, client.userId, [buildPlant()])]);

    expect(await listTablesContaining(client.userId)).toEqual([]);
  });

  it('makes a request in progress answer 401', async () => {
    const client = await createRegisteredClient();
    async function verifyReceipt() {
      await client.delete('/me');
      return { purchaseId: 'purchase-1', purchasedAt: new Date() };
    }
    const otherDevice = createClient(createTestApp({ verifyReceipt }), client);

    const response = await otherDevice.post('/entitlement/verify', { billingProvider: 'apple', receipt: 'receipt' });

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('frees the e-mail for a new account', async () => {
    const client = await createRegisteredClient();

    await client.delete('/me');

    expect((await createClient().post('/auth/signup', { email: client.email, password: PASSWORD })).status).toBe(200);
  });
});
