import { isIP, isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** Each trusted proxy appends one entry to X-Forwarded-For; entries before those come from the client. */
function getForwardedAddress(context: Context, trustedProxyCount: number): string | undefined {
  if (trustedProxyCount === 0) return undefined;
  const entry = context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim();
  return entry && isIP(entry) ? entry : undefined;
}

/** Returns the client's IPv4 address, or its IPv6 /64 network, in which it can use any address. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const remoteAddress =
    getForwardedAddress(context, trustedProxyCount) ?? getConnInfo(context).remote.address;
  // A dual-stack socket reports an IPv4 client as ::ffff:a.b.c.d, and all of those share one /64.
  const address = remoteAddress?.replace(IPV4_MAPPED_PREFIX, '') ?? 'unknown';
  if (!isIPv6(address)) return address;
  const networkGroups = expandIPv6(address.toLowerCase()).split(':').slice(0, IPV6_NETWORK_GROUP_COUNT);
  return `${networkGroups.join(':')}::/64`;
}
