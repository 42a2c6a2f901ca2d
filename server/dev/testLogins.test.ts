import { describe, expect, it } from 'vitest';
import { syncRecords } from '../src/features/sync/tables';
import { requestSignIn } from '../src/testing/accounts';
import { pullChanges } from '../src/testing/requests';
import { createClient, database, dependencies } from '../src/testing/testServer';
import { seedTestLogins } from './testLogins';

await seedTestLogins(dependencies);

async function signInAs(email: string) {
  const { body: tokens } = await requestSignIn(email, 'giant-pumpkin');
  return createClient(undefined, tokens);
}

describe('seedTestLogins', () => {
  it.each([
    ['grower@example.com', false],
    ['pro@example.com', true],
  ])('creates %s with pro %s', async (email, pro) => {
    const client = await signInAs(email);

    expect((await client.get('/entitlement')).body).toMatchObject({ pro });
  });

  it('stores a file for each of the five photos', async () => {
    const client = await signInAs('grower@example.com');
    const photos = (await pullChanges(client)).changes.filter((record) => record.entityType === 'photo');

    const responses = await Promise.all(photos.map((photo) => client.get(`/photos/${photo.id}`)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200, 200]);
  });

  it('changes nothing when it runs again', async () => {
    const rowsBefore = await database.select().from(syncRecords);

    await seedTestLogins(dependencies);

    expect(await database.select().from(syncRecords)).toEqual(rowsBefore);
  });
});
