import { expect, it } from 'vitest';
import { parseDevEnvironment } from './environment';

it.each([
  ['postgres://robin:secret@localhost:5433', 'postgres://robin:secret@localhost:5433/overtop_dev'],
  ['postgres://localhost/?sslmode=disable', 'postgres://localhost/overtop_dev?sslmode=disable'],
  ['postgres://localhost/garden', 'postgres://localhost/garden'],
])('reads DATABASE_URL %s as %s', (databaseUrl, expectedUrl) => {
  expect(parseDevEnvironment({ DATABASE_URL: databaseUrl }).DATABASE_URL).toBe(expectedUrl);
});
