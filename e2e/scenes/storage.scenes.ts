import { randomUUID } from 'node:crypto';

import { buildPlant } from '@dev/testing/builders';

import type { Device } from '../support/device';
import { launchWithCachedPro } from '../support/pro';
import { sampleGarden } from '../support/sampleGarden';
import { defineScene } from '../support/scene';

/** One screen for each layout of the loading and error states. */
const URLS_BY_SCREEN = {
  garden: '/',
  calendar: '/calendar',
  journal: '/journal',
  'pumpkin-detail': `/pumpkins/${randomUUID()}`,
  'plant-form': `/plants/${randomUUID()}/edit`,
  expenses: '/expenses',
  seeds: '/seeds',
  competitions: '/competitions',
  export: '/export',
};

/** Makes the SELECTs of the next launch hang or fail, except that of sync_state, which start-up needs. */
async function interruptReads({ page }: Device, state: 'loading' | 'error') {
  await page.addInitScript((isLoading) => {
    Object.defineProperty(globalThis, 'overtopServices', {
      set({ sqlDriver }) {
        const { executeSql } = sqlDriver;
        sqlDriver.executeSql = (sql, params) => {
          if (!/^\s*(select|with)/i.test(sql) || sql.includes('sync_state')) return executeSql(sql, params);
          return isLoading ? new Promise(() => undefined) : Promise.reject(new Error('disk I/O error'));
        };
      },
    });
  }, state === 'loading');
}

for (const [screenName, url] of Object.entries(URLS_BY_SCREEN)) {
  for (const state of ['loading', 'error'] as const) {
    const arrangeScene = async (device: Device) => {
      await interruptReads(device, state);
      await launchWithCachedPro(device, url);
    };
    defineScene(`${screenName}-${state}`, arrangeScene, { isLoading: state === 'loading' });
  }
}

defineScene('app-newer-database', async (device) => {
  await device.launchApp();
  await device.database.executeSql('PRAGMA user_version = 999', []);
  await device.launchApp();
});

defineScene('app-render-failure', async (device) => {
  await device.launchApp('/', { now: sampleGarden.now, records: { plant: [buildPlant({ sowDate: 'not a date' })] } });
  await device.getText('Something went wrong').waitFor();
});
