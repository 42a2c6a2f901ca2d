import type { Page } from '@playwright/test';

import { SESSION_KEY, type Session } from '@/lib/api/sessionStorage';
import { createDatabaseConnection, type Database } from '@/lib/db/database';
import { SECURE_KEY_PREFIX } from '@dev/browser/browserSecureStorage';
import { insertRecords, type RecordFixtures } from '@dev/testing/insertRecords';

import { API_URL } from './environment';

export interface LaunchOptions {
  records?: RecordFixtures;
  /** The local wall-clock time at launch. Omit it in a test that syncs, because the server uses the real time. */
  now?: string;
  /** Starts signed in. */
  account?: { session: Session };
  /** Starts at Sign-in. By default the grower has already chosen to start without an account. */
  isFreshInstall?: boolean;
}

/** A page of the app's origin that does not start the app. */
const STATIC_FILE_URL = '/metadata.json';

/** One simulated phone: a browser context with a database of its own. */
export class Device {
  /** The app's own SQLite database. Writes through it show after the next launch. */
  readonly database: Database;
  private hasLaunched = false;

  constructor(readonly page: Page) {
    this.database = createDatabaseConnection({
      executeSql: (...statement) =>
        page.evaluate((args) => globalThis.overtopServices.sqlDriver.executeSql(...args), statement),
    });
  }

  /** Starts the app at `url`. Calling it again is a restart. */
  async launchApp(url = '/', { records, now, account, isFreshInstall = false }: LaunchOptions = {}) {
    await this.page.addInitScript((apiUrl) => Object.assign(globalThis, { overtopApiUrl: apiUrl }), API_URL);
    if (now) await this.page.clock.setSystemTime(await this.page.evaluate((time) => new Date(time).getTime(), now));

    if (!this.hasLaunched && !isFreshInstall) await this.setStorageItem('overtop.hasSkippedSignIn', 'true');
    this.hasLaunched = true;
    if (records) {
      await this.loadUrl('/');
      await insertRecords(this.database, records);
    }
    if (account) await this.setStorageItem(SECURE_KEY_PREFIX + SESSION_KEY, JSON.stringify(account.session));
    await this.loadUrl(url);
  }

  /** Stops the app and stores an AsyncStorage item for its next launch. */
  async setStorageItem(key: string, value: string) {
    await this.page.goto(STATIC_FILE_URL);
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }

  /** Airplane mode. The app cannot be launched in it, because the browser loads the bundle over the network. */
  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  async pressControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).click();
  }

  /** For a sheet's button that has the same name as the one which opened the sheet. */
  async pressSheetButton(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  /** Presses a button that opens the system's picker, and selects `files` in it. */
  async pickFiles(buttonName: string, files: { name: string; mimeType: string; buffer: Buffer }[]) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressControl(buttonName)]);
    await fileChooser.setFiles(files);
  }

  /** Fails every request to the API. Unlike with setOffline, the app can still be launched. */
  async blockApiRequests() {
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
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
