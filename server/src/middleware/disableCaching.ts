import type { Context, Next } from 'hono';

/** Keeps tokens and e-mail addresses out of the phone's HTTP cache, which outlives account deletion. */
export function disableCaching(context: Context, next: Next): Promise<void> {
  context.header('Cache-Control', 'no-store');
  return next();
}
