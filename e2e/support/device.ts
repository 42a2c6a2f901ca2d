import type { Page } from '@playwright/test';

import { createDatabaseConnection, type Database } from '@/lib/db/database';
import { insertRecords, type RecordFixtures } from '@dev/testing/insertRecords';

import { API_URL } from './environment';

export interface LaunchOptions {
  records?: RecordFixtures;
  /** The local wall-clock time at launch. Omit it in a test that syncs, because the server uses the real time. */
  now?: string;
}

/** One simulated phone: a browser context with a database of its own. */
export class Device {
  /** The app's own SQLite database. Writes through it show after the next launch. */
  readonly database: Database;

  constructor(readonly page: Page) {
    this.database = createDatabaseConnection({
      executeSql: (...statement) =>
        page.evaluate((args) => globalThis.overtopServices.sqlDriver.executeSql(...args), statement),
    });
  }

  /** Starts the app at `url`. Calling it again is a restart. */
  async launchApp(url = '/', { records, now }: LaunchOptions = {}) {
    await this.page.addInitScript((apiUrl) => Object.assign(globalThis, { overtopApiUrl: apiUrl }), API_URL);
    if (now) await this.page.clock.setSystemTime(await this.page.evaluate((time) => new Date(time).getTime(), now));
    if (records) {
      await this.loadUrl('/');
      await insertRecords(this.database, records);
    }
    await this.loadUrl(url);
  }

  async pressControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).click();
  }

  async enterText(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Screens under the current one stay in the page, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  private async loadUrl(url: string) {
    await this.page.goto(url);
    await this.page.getByRole('heading').first().waitFor();
  }
}
