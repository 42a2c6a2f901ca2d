import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Database } from '@/lib/db/database';
import type { Services } from '@/lib/platform/services';
import { AppProviders } from '@/providers/AppProviders';
import { useSettingsStore, type Settings } from '@/stores/settingsStore';
import { createFakeServer, type FakeRoutes, type FakeServer } from '@dev/fakes/fakeServer';

import { arrangeSession, type SessionFixture } from './arrangeSession';
import { TODAY } from './builders';
import { insertRecords, type RecordFixtures } from './insertRecords';
import { resetStores } from './resetStores';
import { createTestDatabase } from './testDatabase';
import { createTestServices } from './testServices';

/** Longer than any transition. */
const SETTLE_DURATION_MS = 400;
const SETTLE_ROUND_COUNT = 4;

type Role = Parameters<typeof screen.getByRole>[0];

export interface RenderAppOptions {
  records?: RecordFixtures;
  settings?: Partial<Settings>;
  services?: Partial<Services>;
  session?: SessionFixture;
  routes?: FakeRoutes;
  isOnline?: boolean;
  /** The local wall-clock time. */
  now?: string;
}

export interface RenderedApp {
  /** A second connection to the app's database, for assertions. */
  database: Database;
  services: Services;
  server: FakeServer;
}

beforeEach(resetStores);

/** Lets pending queries, the renders that they cause, and transitions finish. */
export async function settleApp(): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS / SETTLE_ROUND_COUNT));
  }
}

/** Renders the real routes at `url`, with fake timers. */
export async function renderApp(url: string, options: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useRealTimers();
  const server = createFakeServer(options.routes);
  server.setOnline(options.isOnline ?? true);
  const services = { ...(await createTestServices(server)), ...options.services };
  await arrangeSession(services.api, options.session);
  const database = await createTestDatabase(services.sqlDriver);
  await insertRecords(database, options.records ?? {});
  useSettingsStore.setState(options.settings ?? {});

  jest.useFakeTimers({ now: new Date(options.now ?? `${TODAY}T09:00`) });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await settleApp();
  return { database, services, server };
}

export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
