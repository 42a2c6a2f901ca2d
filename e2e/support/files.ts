import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Device } from './device';

export function readBackupFixture() {
  return readFile(path.resolve(__dirname, '../../dev/testing/fixtures/backupVersion1.json'), 'utf8');
}

/** Picks a file on the Import screen. */
export async function chooseFile(device: Device, name: string, content: string | Buffer) {
  await device.pickFiles('Choose a file', [{ name, mimeType: 'text/plain', buffer: Buffer.from(content) }]);
}

/** Presses a share button and returns the bytes of the download that replaces the share sheet. */
export async function shareFile(device: Device, buttonName: string) {
  const download = device.page.waitForEvent('download');
  await device.pressControl(buttonName);
  return readFile(await (await download).path());
}
