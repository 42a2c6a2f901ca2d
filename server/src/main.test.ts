import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../dev/serverProcess';
import { generateGoogleKeyPair } from './features/entitlement/testing/signedReceipts';
import { databaseUrl, mediaDirectory } from './testing/testServer';

describe('the production entry point', () => {
  it('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
    const server = await startServerProcess(['--import', 'tsx', 'src/main.ts'], {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      GOOGLE_PLAY_PUBLIC_KEY: generateGoogleKeyPair().base64PublicKey,
    });
    onTestFinished(() => server.childProcess.kill('SIGKILL'));
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = http.request(`${server.origin}/auth/logout`, { method: 'POST', headers });
    await once(request, 'continue');

    const exitCode = server.stopProcess();
    await expect.poll(() => fetch(`${server.origin}/health`).catch((error) => error.cause.code)).toBe('ECONNREFUSED');
    const [response] = await once(request.end('{"refreshToken":"unknown"}'), 'response');

    expect(response.statusCode).toBe(204);
    expect(await exitCode).toBe(0);
  });
});
