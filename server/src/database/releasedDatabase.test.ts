import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildPhotoForm } from '../features/photoEstimate/testing/photoForms';
import { photoFiles } from '../features/photos/tables';
import { requestRefresh, requestSignIn } from '../testing/accounts';
import { pullChanges, pushChanges } from '../testing/requests';
import { createClient, createTestApp, database, databaseUrl, mediaDirectory } from '../testing/testServer';
import { migrateDatabase } from './migrations';

const FIXTURE_SQL = await readFile(path.join(import.meta.dirname, 'testing/release-1.0.0.sql'), 'utf8');

// What the grower and the device held when the fixture was written.
const FIXTURE_TIME = '2027-01-08T20:02:16.019Z';
const USER_ID = '2f067240-9cfa-4be8-a972-0046d19bbecc';
const EMAIL = 'fixture@example.com';
const PASSWORD = 'correct horse battery';
const RECOVERY_CODE = 'ZWBY-S5H9-RQVY-6531-Y4WD';
const REFRESH_TOKEN = 'VcIO9LHdifpwEF8oIIxwnaplEc29a-hIB1f0A772clY';
const CURSOR = '155fbfce-fa81-46cb-b014-722fc5286eb6:11';
const PHOTO_ID = '8c228582-985d-4d82-9f45-6afcec34a815';

async function resumeSession() {
  const { body: tokens } = await requestRefresh(REFRESH_TOKEN);
  return createClient(undefined, tokens);
}

beforeEach(async () => {
  await database.$client.query('DROP SCHEMA drizzle, public CASCADE; CREATE SCHEMA public');
  await database.$client.query(FIXTURE_SQL);
  await migrateDatabase(databaseUrl);
});

afterEach(() => vi.useRealTimers());

describe('the database of release 1.0.0, after the migrations,', () => {
  it('accepts the password', async () => {
    expect(await requestSignIn(EMAIL, PASSWORD)).toMatchObject({ body: { userId: USER_ID } });
  });

  it('accepts the refresh token', async () => {
    expect(await requestRefresh(REFRESH_TOKEN)).toMatchObject({ body: { userId: USER_ID } });
  });

  it('accepts the recovery code', async () => {
    const request = { email: EMAIL, recoveryCode: RECOVERY_CODE, newPassword: PASSWORD };

    expect(await createClient().post('/auth/reset-password', request)).toMatchObject({ body: { userId: USER_ID } });
  });

  it('returns a record of every entityType and a tombstone', async () => {
    const { changes } = await pullChanges(await resumeSession());

    expect(changes).toMatchObject([
      { entityType: 'plant', name: 'Kürbis 🎃' },
      { entityType: 'pumpkin', actualWeightLb: 1624.8 },
      { entityType: 'measurement', ccIn: 150.25 },
      { entityType: 'careTask', dueAt: '2024-08-01T07:00' },
      { entityType: 'journalEntry', text: 'Buried the vines.\n=1+1' },
      { entityType: 'milestone', type: 'sown' },
      { entityType: 'photo', remoteKey: PHOTO_ID },
      { entityType: 'expense', amountMinor: 1000 },
      { entityType: 'seed', label: '1624 Example' },
      { entityType: 'competition', name: 'County Fair' },
      { entityType: 'settings', units: 'metric' },
      { entityType: 'plant', deleted: true },
    ]);
  });

  it('accepts its records when a device pushes them again', async () => {
    const client = await resumeSession();
    const { changes } = await pullChanges(client);

    expect((await pushChanges(client, changes)).rejectedChanges).toEqual([]);
  });

  it("continues after the device's cursor", async () => {
    const { changes } = await pullChanges(await resumeSession(), CURSOR);

    expect(changes).toMatchObject([{ entityType: 'plant', deleted: true }]);
  });

  it('serves the photo from the path at which the release stored it', async () => {
    const client = await resumeSession();
    await mkdir(path.join(mediaDirectory, USER_ID));
    await writeFile(path.join(mediaDirectory, USER_ID, `${PHOTO_ID}.jpg`), 'image bytes');

    expect((await client.get(`/photos/${PHOTO_ID}`)).body.toString()).toBe('image bytes');
  });

  it("keeps the photo's share of the storage limit", async () => {
    expect(await database.select().from(photoFiles)).toMatchObject([{ id: PHOTO_ID, quotaBytes: 16_384 }]);
  });

  it('keeps Pro', async () => {
    const client = await resumeSession();

    expect((await client.get('/entitlement')).body).toMatchObject({ pro: true, purchaseId: '2000000123' });
  });

  it('lists the leaderboard entry under its event', async () => {
    const client = await resumeSession();

    const { body } = await client.get('/leaderboard?season=2024&event=county+fair');

    expect(body.entries).toMatchObject([{ rank: 1, weightLb: 1624.8, growerDisplayName: 'Robin', isOwn: true }]);
  });

  it("keeps the day's exhausted AI quota", async () => {
    vi.setSystemTime(FIXTURE_TIME);
    const client = await resumeSession();

    const { body } = await client.post('/ai/photo-estimate', buildPhotoForm());

    expect(body.code).toBe('daily_limit_reached');
  });

  it('keeps an exhausted rate limit', async () => {
    vi.setSystemTime(FIXTURE_TIME);
    const client = createClient(createTestApp({ rateLimitMultiplier: 1 }));

    const { body } = await requestSignIn('locked@example.com', PASSWORD, client);

    expect(body.code).toBe('rate_limited');
  });
});
