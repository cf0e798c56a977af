import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The classes for connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** The pool could not provide a connection. */
export class PoolCheckoutError extends Error {}

/** Distinguishes an unreachable or restarting database from one that rejected a statement. */
export function isConnectionFailure(error: Error): boolean {
  if (error instanceof PoolCheckoutError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const sqlState = error.cause instanceof pg.DatabaseError ? error.cause.code : undefined;
  return sqlState === undefined || UNAVAILABLE_SQLSTATE_PATTERN.test(sqlState);
}
