import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpTransport } from './httpTransport';

const RESPONDERS = {
  '/refused': (response) => response.writeHead(422).end('{"code":"entry_rejected","message":"Too heavy."}'),
  '/proxy': (response) => response.writeHead(502).end('<html>Bad gateway</html>'),
  '/expired': (response) => response.writeHead(401).end('{"code":"unauthorized","message":"Expired."}'),
  '/dropped': (response) => response.destroy(),
};

const server = createServer((request, response) => RESPONDERS[request.url](response));

function sendRequest(path, options = {}) {
  return createHttpTransport(`http://127.0.0.1:${server.address().port}`)({ method: 'GET', path, ...options });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it.each([
  ['an API error', '/refused', { kind: 'response', status: 422, code: 'entry_rejected', message: 'Too heavy.' }],
  ['a proxy’s error page', '/proxy', { kind: 'response', status: 502, code: null }],
  ['a dropped connection', '/dropped', { kind: 'offline' }],
])('classifies %s', async (_, path, expectedError) => {
  await expect(sendRequest(path)).rejects.toMatchObject(expectedError);
});

it('recognizes an expired token on an image download', async () => {
  await expect(sendRequest('/expired', { isImageDownload: true })).rejects.toMatchObject({ code: 'unauthorized' });
});

it('classifies a cancelled request as aborted', async () => {
  await expect(sendRequest('/refused', { signal: AbortSignal.abort() })).rejects.toMatchObject({ kind: 'aborted' });
});
