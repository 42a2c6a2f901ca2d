import { expect, it, onTestFinished } from 'vitest';
import { startEntryPoint } from '../src/testing/entryPoints';
import { databaseUrl } from '../src/testing/testServer';
import { buildTemporaryDatabaseUrl, dropDatabase } from './databases';

it('starts two dev servers together on a database that does not exist yet', { timeout: 90_000 }, async () => {
  const missingDatabaseUrl = buildTemporaryDatabaseUrl(databaseUrl);
  onTestFinished(() => dropDatabase(missingDatabaseUrl));

  const servers = await Promise.all([
    startEntryPoint('dev/main.ts', missingDatabaseUrl),
    startEntryPoint('dev/main.ts', missingDatabaseUrl),
  ]);

  const responses = await Promise.all(servers.map(({ origin }) => fetch(`${origin}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
