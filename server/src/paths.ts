import path from 'node:path';

/** The `server/` directory. This module is one level below it both in `src/` and when bundled into `dist/`. */
export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');

export const AI_WORKER_BUNDLE_PATH = path.join(SERVER_DIRECTORY, 'dist', 'aiWorker.js');
