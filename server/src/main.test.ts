import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it } from 'vitest';
import { startEntryPoint } from './testing/entryPoints';

describe('the production entry point after SIGTERM', () => {
  it('finishes a request in progress', async () => {
    const server = await startEntryPoint('src/main.ts');
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = http.request(`${server.origin}/auth/logout`, { method: 'POST', headers });
    await once(request, 'continue');

    server.childProcess.kill('SIGTERM');
    const getConnectionError = () => fetch(`${server.origin}/health`).catch((error) => error.cause.code);
    await expect.poll(getConnectionError, { timeout: 10_000 }).toBe('ECONNREFUSED');
    const [response] = await once(request.end('{"refreshToken":"unknown"}'), 'response');

    expect(response.statusCode).toBe(204);
  });

  it('exits with code 0', async () => {
    const server = await startEntryPoint('src/main.ts');
    await fetch(`${server.origin}/health`);

    expect(await server.stopProcess()).toBe(0);
  });
});
