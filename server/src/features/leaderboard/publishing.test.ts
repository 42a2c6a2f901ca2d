import { beforeEach, describe, expect, it } from 'vitest';
import { buildEmail, PASSWORD } from '../../testing/accounts';
import { createClient } from '../../testing/testServer';
import { createProClient } from '../entitlement/testing/proClient';
import {
  createPublishedPumpkin,
  deleteAllEntries,
  getPage,
  publishPumpkin,
  syncPumpkin,
  syncPumpkinEdit,
} from './testing/entries';

const client = await createProClient();

beforeEach(deleteAllEntries);

describe('syncing a published pumpkin', () => {
  it('withdraws the entry of a pumpkin that was deleted offline', async () => {
    const { pumpkin } = await createPublishedPumpkin(client);

    await syncPumpkinEdit(client, pumpkin, { deleted: true });

    expect((await getPage(client)).entries).toEqual([]);
  });

  it.each([{ actualWeightLb: 1050.5 }, { actualWeightLb: null }, { status: 'picked' }, { resultType: 'damaged' }])(
    'withdraws the entry after the change %j',
    async (changes) => {
      const { pumpkin } = await createPublishedPumpkin(client);

      await syncPumpkinEdit(client, pumpkin, changes);

      expect((await getPage(client)).entries).toEqual([]);
    },
  );

  it.each([
    ['a new label', { label: 'Big Moose' }],
    ['resultType changing from null to official', { resultType: 'official' }],
    ['a deletion that loses the conflict', { deleted: true, updatedAt: '2024-09-01T00:00:00.000Z' }],
  ])('keeps the entry after %s', async (_description, changes) => {
    const { pumpkin } = await createPublishedPumpkin(client, { resultType: null });

    await syncPumpkinEdit(client, pumpkin, changes);

    expect((await getPage(client)).entries).toHaveLength(1);
  });

  it('keeps the entry when another account deletes a pumpkin with the same id', async () => {
    const { pumpkin } = await createPublishedPumpkin(client);

    await syncPumpkinEdit(await createProClient(), pumpkin, { deleted: true });

    expect((await getPage(client)).entries).toHaveLength(1);
  });

  it('leaves no entry when publishing and deletion are concurrent', async () => {
    for (let attempt = 0; attempt < 20; attempt++) {
      const pumpkin = await syncPumpkin(client);
      await Promise.all([publishPumpkin(client, pumpkin), syncPumpkinEdit(client, pumpkin, { deleted: true })]);
    }

    expect((await getPage(client)).entries).toEqual([]);
  });
});

describe('DELETE /me', () => {
  it("removes the account's entries", async () => {
    const owner = await createProClient();
    await createPublishedPumpkin(owner);

    await owner.delete('/me');

    expect((await getPage(client)).entries).toEqual([]);
  });
});

describe('a guest who signs in to an account', () => {
  let guest;
  let account;
  let credentials;

  beforeEach(async () => {
    guest = await createProClient();
    credentials = { email: buildEmail(), password: PASSWORD };
    const { body: tokens } = await (await createProClient()).post('/auth/signup', credentials);
    account = createClient(undefined, tokens);
  });

  it('transfers the entries', async () => {
    const { entry } = await createPublishedPumpkin(guest);

    await guest.post('/auth/login', credentials);

    expect((await getPage(account)).ownEntries).toEqual([entry]);
  });

  it('keeps one entry for a pumpkin that both published', async () => {
    const { pumpkin, entry } = await createPublishedPumpkin(account);
    await createPublishedPumpkin(guest, pumpkin);

    await guest.post('/auth/login', credentials);

    expect((await getPage(account)).entries).toMatchObject([{ id: entry.id }]);
  });

  it("keeps the guest's entry when the guest's weight wins the merge", async () => {
    const { pumpkin } = await createPublishedPumpkin(account);
    await publishPumpkin(guest, await syncPumpkinEdit(guest, pumpkin, { actualWeightLb: 1100 }));

    await guest.post('/auth/login', credentials);

    expect((await getPage(account)).entries).toMatchObject([{ weightLb: 1100, isOwn: true }]);
  });

  it("withdraws the guest's entry when the account has deleted the pumpkin", async () => {
    const { pumpkin } = await createPublishedPumpkin(guest);
    await syncPumpkinEdit(account, pumpkin, { deleted: true });

    await guest.post('/auth/login', credentials);

    expect((await getPage(account)).entries).toEqual([]);
  });
});
