import { signInToAccount } from '../support/accounts';
import type { Device } from '../support/device';
import { defineScene } from '../support/scene';

const DETAIL_HEIGHT = 1700;

async function openDemoGarden(device: Device) {
  await device.launchApp('/', { account: await signInToAccount('pro@example.com') });
  await device.getText('Bertha leads the patch').waitFor();
}

async function openDemoPlant(device: Device) {
  await openDemoGarden(device);
  await device.pressControl(/^North plot/);
  await device.getText('Bertha leads this vine').waitFor();
}

async function openDemoPumpkin(device: Device) {
  await openDemoPlant(device);
  await device.pressControl(/^Bertha Growing/);
  await device.getText('Best day').waitFor();
}

defineScene('demo-garden', openDemoGarden);

defineScene('demo-plant', openDemoPlant, { height: DETAIL_HEIGHT });

defineScene('demo-pumpkin', openDemoPumpkin, { height: DETAIL_HEIGHT });
