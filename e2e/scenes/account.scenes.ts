import { FAKE_SESSIONS } from '@dev/fakes/fakeSessions';
import { buildMeasurement, buildPhoto, buildPlant } from '@dev/testing/builders';

import { confirmDataDeletion, submitSignIn } from '../support/accountForms';
import { createAccount, PASSWORD } from '../support/accounts';
import type { Device } from '../support/device';
import { bertha, northPlot } from '../support/sampleGarden';
import { defineScene } from '../support/scene';

const WHOLE_SETTINGS_SCREEN = { height: 1700 };

const records = { plant: [northPlot], pumpkin: [bertha] };
const photo = buildPhoto();
const invalidRecords = {
  plant: [buildPlant({ name: 'Wide meadow behind Mammoth Hollow Farm, east side' })],
  pumpkin: [bertha],
  measurement: [buildMeasurement({ pumpkinId: bertha.id, ccIn: 1500 })],
  photo: [{ ...photo, localUri: photo.id }],
};

async function launchWithoutServer(device: Device, url: string, session = FAKE_SESSIONS.signedIn) {
  await device.blockApiRequests();
  await device.launchApp(url, { records, account: { session } });
}

defineScene('account-sign-in', (device) => device.launchApp('/', { isFreshInstall: true }));

defineScene('account-sign-in-refused', async (device) => {
  await device.launchApp('/sign-in');
  await submitSignIn(device, 'nobody@example.com');
  await device.getText('don’t match').waitFor();
});

defineScene('account-create', (device) => device.launchApp('/create-account'));

defineScene('account-forgot-password-invalid', async (device) => {
  await device.launchApp('/forgot-password');
  await device.pressControl('Reset password');
});

defineScene('account-change-password', (device) => launchWithoutServer(device, '/change-password'));

defineScene('account-replace-recovery-code', (device) => launchWithoutServer(device, '/recovery-code'));

defineScene('account-recovery-code', async (device) => {
  await device.launchApp('/recovery-code', { account: await createAccount() });
  await device.enterText('Password', PASSWORD);
  await device.pressControl('Get a new code');
  await device.getText('Your recovery code').waitFor();
});

defineScene('account-display-name', (device) => device.launchApp('/display-name'));

defineScene('account-merge-sheet', async (device) => {
  const { email } = await createAccount();
  await device.launchApp('/sign-in', { account: { session: FAKE_SESSIONS.expired } });
  await submitSignIn(device, email);
  await device.page.getByRole('dialog').waitFor();
});

defineScene(
  'account-settings-backed-up',
  async (device) => {
    await device.launchApp('/settings', { account: await createAccount() });
    await device.getText('Your garden is backed up').waitFor();
  },
  WHOLE_SETTINGS_SCREEN,
);

defineScene(
  'account-settings-guest-offline',
  async (device) => {
    await launchWithoutServer(device, '/settings', FAKE_SESSIONS.guest);
    await device.getText('Offline').waitFor();
  },
  WHOLE_SETTINGS_SCREEN,
);

defineScene('account-settings-expired', (device) => launchWithoutServer(device, '/settings', FAKE_SESSIONS.expired));

defineScene('account-settings-rejected', async (device) => {
  await device.launchApp('/', { records: invalidRecords });
  await device.page.evaluate(
    (id) => globalThis.overtopServices.photoStorage.storeBytes(id, Uint8Array.of(0)),
    photo.id,
  );
  await device.launchApp('/settings', { account: await createAccount() });
  await device.getText('failed to upload').waitFor();
});

defineScene('account-rejected-records', async (device) => {
  await device.launchApp('/rejected-records', { records: invalidRecords, account: await createAccount() });
  await device.getText('Try again').waitFor();
});

defineScene('account-rejected-records-empty', (device) => device.launchApp('/rejected-records'));

defineScene('account-sign-out-sheet', async (device) => {
  await launchWithoutServer(device, '/settings');
  await device.pressControl('Sign out');
  await device.page.getByRole('dialog').waitFor();
});

defineScene('account-delete-data-expired', (device) =>
  launchWithoutServer(device, '/delete-data', FAKE_SESSIONS.expired),
);

defineScene('account-delete-data-offline', async (device) => {
  await launchWithoutServer(device, '/delete-data');
  await confirmDataDeletion(device);
  await device.getText('needs a connection').waitFor();
});
