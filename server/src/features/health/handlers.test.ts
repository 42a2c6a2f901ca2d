import { describe, expect, it } from 'vitest';
import { buildTemporaryDatabaseUrl } from '../../../dev/databases';
import { openDatabase } from '../../database/connection';
import { createLogger } from '../../logger';
import { createClient, createTestApp, databaseUrl } from '../../testing/testServer';

describe('GET /health', () => {
  it('answers 200 when PostgreSQL answers', async () => {
    const response = await createClient().get('/health');

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('answers 503 when PostgreSQL refuses the connection', async () => {
    const database = openDatabase(buildTemporaryDatabaseUrl(databaseUrl), createLogger('silent'));

    const response = await createClient(createTestApp({ database })).get('/health');

    expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  });
});
