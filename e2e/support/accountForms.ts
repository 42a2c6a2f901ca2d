import { PASSWORD } from './accounts';
import type { Device } from './device';

export async function submitSignIn(device: Device, email: string) {
  await device.enterText('E-mail', email);
  await device.enterText('Password', PASSWORD);
  await device.pressControl('Sign in');
}

export async function confirmDataDeletion(device: Device) {
  await device.enterText('Type DELETE to confirm', 'DELETE');
  await device.pressControl('Delete everything');
}
