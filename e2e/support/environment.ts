import os from 'node:os';
import path from 'node:path';

/** E2E_PORT moves both servers and their data, so that two checkouts can run their tests at once. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_PORT = APP_PORT + 1;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;

export const DATABASE_URL = new URL(
  `/overtop_e2e_${APP_PORT}`,
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
).href;

export const MEDIA_DIRECTORY = path.join(os.tmpdir(), `overtop-e2e-media-${APP_PORT}`);
