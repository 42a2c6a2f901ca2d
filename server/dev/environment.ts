import path from 'node:path';
import { parseEnvironment, type Environment } from '../src/environment';

export const DEV_RATE_LIMIT_MULTIPLIER = 100_000;

/** Parses the process environment, with defaults for a local PostgreSQL. */
export function parseDevEnvironment(): Environment {
  return parseEnvironment({
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/overtop_dev',
    MEDIA_DIRECTORY: path.join(import.meta.dirname, 'media'),
    ...process.env,
  });
}
