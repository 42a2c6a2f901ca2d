import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildPlant } from '../dev/recordBuilders';
import { createLogger } from './logger';
import { pushChanges } from './testing/requests';
import { createAuthenticatedClient, createTestApp, database } from './testing/testServer';

const lines: string[] = [];
const client = await createAuthenticatedClient(
  createTestApp({ logger: createLogger('debug', { write: (line) => lines.push(line) }) }),
);
const credentials = { email: 'private@example.com', password: 'private password' };
const { body: signUpResponse } = await client.post('/auth/signup', credentials);
await client.post('/auth/refresh', { refreshToken: client.refreshToken });
await client.get('/leaderboard?event=private-event');

// PostgreSQL quotes the failing row in a constraint error, and Drizzle adds the query's parameters.
await database.execute(sql`ALTER TABLE sync_records ADD CONSTRAINT always_fails CHECK (false)`);
const failedSyncBody = await pushChanges(client, [buildPlant({ notes: 'private notes' })]);

describe('the log', () => {
  it('has the route and status of a request', () => {
    expect(lines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ msg: 'POST /auth/signup', status: 200 }),
    );
  });

  it('has the SQLSTATE of a failed query', () => {
    expect(lines.join('')).toContain('"code":"23514"');
  });

  it.each([
    ['e-mail address', credentials.email],
    ['password', credentials.password],
    ['access token', client.accessToken],
    ['refresh token', client.refreshToken],
    ['recovery code', signUpResponse.recoveryCode],
    ['query string', 'private-event'],
    ['record of a failed query', 'private notes'],
  ])('has no %s', (_title, secret) => {
    expect(lines.join('')).not.toContain(secret);
  });
});

describe('the response to a failed query', () => {
  it('has no detail of the failure', () => {
    expect(failedSyncBody).toEqual({ code: 'internal_error', message: 'The server could not complete the request.' });
  });
});
