import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Returns the client's IP address. Each trusted proxy appends one entry to X-Forwarded-For; entries
 * before those come from the client and are ignored.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? 'unknown';
  if (trustedProxyCount === 0) return socketAddress;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? socketAddress;
}
