import { defineScene } from '../support/scene';

defineScene('settings', (device) => device.launchApp('/settings'));

defineScene('settings-weight-chart-sheet', async (device) => {
  await device.launchApp('/settings');
  await device.pressControl(/^Weight chart/);
});
