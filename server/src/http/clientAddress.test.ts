import { describe, expect, it } from 'vitest';
import { getClientAddress } from './clientAddress';
import { createRouter } from './router';

async function resolveAddress(remoteAddress: string, trustedProxyCount = 0, headers = {}) {
  const app = createRouter().get('/', (context) => context.text(getClientAddress(context, trustedProxyCount)));
  const response = await app.request('/', { headers }, { incoming: { socket: { remoteAddress } } });
  return response.text();
}

describe('getClientAddress', () => {
  it.each([
    [0, '192.0.2.1'],
    [1, '198.51.100.3'],
    [2, '198.51.100.2'],
    [4, '192.0.2.1'],
  ])('with %i trusted proxies returns %s', async (trustedProxyCount, expectedAddress) => {
    const headers = { 'X-Forwarded-For': '198.51.100.1, 198.51.100.2, 198.51.100.3' };

    expect(await resolveAddress('192.0.2.1', trustedProxyCount, headers)).toBe(expectedAddress);
  });

  it('unwraps an IPv4 address that is mapped to IPv6', async () => {
    expect(await resolveAddress('::ffff:192.0.2.1')).toBe('192.0.2.1');
  });

  it('reduces an IPv6 address to its /64 prefix', async () => {
    expect(await resolveAddress('2001:db8:0:7::42')).toBe('2001:0db8:0000:0007');
  });
});
