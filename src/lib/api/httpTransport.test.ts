import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpTransport } from './httpTransport';

const RESPONDERS = {
  '/refused': (response) => response.writeHead(422).end('{"code":"entry_rejected","message":"Too heavy."}'),
  '/proxy': (response) => response.writeHead(502).end('<html>Bad gateway</html>'),
  '/expired': (response) => response.writeHead(401).end('{"code":"unauthorized","message":"Expired."}'),
  '/dropped': (response) => response.destroy(),
  '/stalled': (response) => {
    const laterTimeMs = Date.now() + 10_000;
    jest.spyOn(Date, 'now').mockReturnValue(laterTimeMs);
    response.destroy();
  },
};

const server = createServer((request, response) => RESPONDERS[request.url](response));

function sendRequest(path, options = {}) {
  return createHttpTransport(`http://127.0.0.1:${server.address().port}`)({ method: 'GET', path, ...options });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => jest.restoreAllMocks());
afterAll(() => once(server.close(), 'close'));

it.each([
  ['an API error', '/refused', { kind: 'response', status: 422, code: 'entry_rejected', message: 'Too heavy.' }],
  ['a proxy’s error page', '/proxy', { kind: 'response', status: 502, code: null }],
  ['a dropped connection', '/dropped', { kind: 'offline' }],
  ['a connection dropped after 10 s', '/stalled', { kind: 'timeout' }],
])('classifies %s', async (_, path, expectedError) => {
  await expect(sendRequest(path)).rejects.toMatchObject(expectedError);
});

it('recognizes an expired token on an image download', async () => {
  await expect(sendRequest('/expired', { isImageDownload: true })).rejects.toMatchObject({ code: 'unauthorized' });
});

it('classifies a cancelled request as aborted', async () => {
  await expect(sendRequest('/refused', { signal: AbortSignal.abort() })).rejects.toMatchObject({ kind: 'aborted' });
});
