import { isIPv6 } from 'node:net';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { AppEnv } from './router';

/** Returns the client's IPv4 address or IPv6 /64 prefix, since one IPv6 subscriber controls a whole /64. */
export function getClientAddress(context: Context<AppEnv>, trustedProxyCount: number): string {
  // Each proxy appends the address of its peer. Only the last trustedProxyCount entries cannot be forged.
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const forwardedAddress = trustedProxyCount > 0 ? forwardedAddresses.at(-trustedProxyCount)?.trim() : undefined;
  const peerAddress = forwardedAddress ?? context.env.incoming.socket.remoteAddress ?? 'unknown';

  const address = peerAddress.replace(/^::ffff:/, '');
  return isIPv6(address) ? expandIPv6(address).split(':').slice(0, 4).join(':') : address;
}
