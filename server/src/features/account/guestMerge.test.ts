import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  buildEdit,
  buildMeasurement,
  buildPhoto,
  buildPlant,
  buildSettings,
  buildTombstone,
} from '../../../dev/recordBuilders';
import { createRegisteredClient, isAccessTokenValid, PASSWORD, requestSignIn } from '../../testing/accounts';
import { pullChanges, pushChanges, uploadPhoto } from '../../testing/requests';
import { createAuthenticatedClient, createClient, mediaDirectory } from '../../testing/testServer';

async function createAccounts() {
  const [guest, grower] = await Promise.all([createAuthenticatedClient(), createRegisteredClient()]);
  return { guest, grower, signInAsGuest: () => requestSignIn(grower.email, PASSWORD, guest) };
}

describe('a guest who signs in to another account', () => {
  const photo = buildPhoto();

  it('adds 20 measurements to its 5', async () => {
    const { guest, grower, signInAsGuest } = await createAccounts();
    await pushChanges(
      guest,
      Array.from({ length: 20 }, () => buildMeasurement()),
    );
    await pushChanges(
      grower,
      Array.from({ length: 5 }, () => buildMeasurement()),
    );

    await signInAsGuest();

    expect((await pullChanges(grower)).changes).toHaveLength(25);
  });

  it("delivers the records to the account's other devices under its ownerId", async () => {
    const { guest, grower, signInAsGuest } = await createAccounts();
    await pushChanges(guest, [buildPlant({ name: 'From the guest' })]);
    const { cursor } = await pushChanges(grower, [buildPlant(), buildPlant()]);

    await signInAsGuest();

    expect((await pullChanges(grower, cursor)).changes).toMatchObject([
      { name: 'From the guest', ownerId: grower.userId },
    ]);
  });

  it('keeps the newer version of a record that both have', async () => {
    const { guest, grower, signInAsGuest } = await createAccounts();
    const [first, second] = [buildPlant({ name: 'Old' }), buildPlant({ name: 'Old' })];
    await pushChanges(guest, [first, buildEdit(second, { name: 'New' })]);
    await pushChanges(grower, [buildEdit(first, { name: 'New' }), second]);

    await signInAsGuest();

    expect((await pullChanges(grower)).changes).toMatchObject([{ name: 'New' }, { name: 'New' }]);
  });

  it("keeps the account's settings, even if the guest's are newer", async () => {
    const { guest, grower, signInAsGuest } = await createAccounts();
    await pushChanges(grower, [buildSettings({ units: 'metric' })]);
    await pushChanges(guest, [buildEdit(buildSettings({ units: 'imperial' }))]);

    await signInAsGuest();

    expect((await pullChanges(grower)).changes).toMatchObject([{ units: 'metric' }]);
  });

  it('moves the photos', async () => {
    const { guest, grower, signInAsGuest } = await createAccounts();
    await uploadPhoto(guest, photo.id);

    await signInAsGuest();

    expect((await grower.get(`/photos/${photo.id}`)).status).toBe(200);
  });

  it("deletes the guest's photo directory", async () => {
    const { guest, signInAsGuest } = await createAccounts();
    await uploadPhoto(guest, photo.id);

    await signInAsGuest();

    expect(await readdir(mediaDirectory)).not.toContain(guest.userId);
  });

  it.each([
    ['guest', 'grower'],
    ['grower', 'guest'],
  ])('keeps no file of a photo that the %s uploaded and the %s deleted', async (uploaderName, deleterName) => {
    const accounts = await createAccounts();
    await uploadPhoto(accounts[uploaderName], photo.id);
    await pushChanges(accounts[deleterName], [buildTombstone(photo)]);

    await accounts.signInAsGuest();

    expect((await accounts.grower.get(`/photos/${photo.id}`)).status).toBe(404);
  });

  it('moves the purchase', async () => {
    const { guest, grower, signInAsGuest } = await createAccounts();
    await guest.post('/entitlement/verify', { billingProvider: 'apple', receipt: 'dev:guest-purchase' });

    await signInAsGuest();

    expect((await grower.get('/entitlement')).body).toMatchObject({ pro: true, purchaseId: 'guest-purchase' });
  });

  it('deletes the guest account', async () => {
    const { guest, signInAsGuest } = await createAccounts();

    await signInAsGuest();

    expect(await isAccessTokenValid(guest.accessToken)).toBe(false);
  });

  it('keeps the guest account after a wrong password', async () => {
    const { guest, grower } = await createAccounts();

    await requestSignIn(grower.email, 'wrong password', guest);

    expect(await isAccessTokenValid(guest.accessToken)).toBe(true);
  });

  it('is also merged by a password reset', async () => {
    const { guest, grower } = await createAccounts();
    await pushChanges(guest, [buildPlant({ name: 'From the guest' })]);

    await guest.post('/auth/reset-password', {
      email: grower.email,
      recoveryCode: grower.recoveryCode,
      newPassword: PASSWORD,
    });

    const { body: tokens } = await requestSignIn(grower.email);
    expect((await pullChanges(createClient(undefined, tokens))).changes).toMatchObject([{ name: 'From the guest' }]);
  });
});

describe('a registered grower who signs in to another account', () => {
  it('takes no records along', async () => {
    const [caller, grower] = await Promise.all([createRegisteredClient(), createRegisteredClient()]);
    await pushChanges(caller, [buildPlant()]);

    await requestSignIn(grower.email, PASSWORD, caller);

    expect((await pullChanges(grower)).changes).toEqual([]);
  });
});
