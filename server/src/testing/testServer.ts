// Importing this module gives the test file a PostgreSQL database and a media directory of its own.
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { buildTemporaryDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../../dev/databases';
import { createDevDependencies } from '../../dev/dependencies';
import { parseDevEnvironment } from '../../dev/environment';
import { createApp, type AppDependencies } from '../app';
import { migrateDatabase } from '../database/migrations';
import { closeDependencies } from '../dependencies';
import { parseEnvironment } from '../environment';
import { createLogger } from '../logger';

export const databaseUrl = buildTemporaryDatabaseUrl(parseDevEnvironment().DATABASE_URL);
await createDatabaseIfMissing(databaseUrl);
await migrateDatabase(databaseUrl);

export const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'overtop-media-'));

const environment = parseEnvironment({ DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory });

export const dependencies = createDevDependencies(environment, createLogger('error'));

export const { database } = dependencies;

afterAll(async () => {
  await closeDependencies(dependencies);
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

export function createTestApp(overrides: Partial<AppDependencies> = {}) {
  return createApp({ ...dependencies, ...overrides });
}

const defaultApp = createTestApp();

/** Calls `app` in process. A FormData body is sent as multipart, any other body as JSON. */
export function createClient(app = defaultApp, { accessToken = '', remoteAddress = '192.0.2.1', headers = {} } = {}) {
  async function sendRequest(method: string, url: string, body?: unknown) {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const request = {
      method,
      body: isJsonRequest ? JSON.stringify(body) : body,
      headers: {
        ...(isJsonRequest && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    };
    const response = await app.request(url, request, { incoming: { socket: { remoteAddress } } });
    const isJsonResponse = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonResponse ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (url: string) => sendRequest('GET', url),
    post: (url: string, body?: unknown) => sendRequest('POST', url, body),
    delete: (url: string) => sendRequest('DELETE', url),
  };
}

/** Returns a client that is signed in to a new guest account, with its `userId` and tokens. */
export async function createAuthenticatedClient(app = defaultApp) {
  const { body: tokens } = await createClient(app).post('/auth/anonymous');
  return { ...createClient(app, tokens), ...tokens };
}
