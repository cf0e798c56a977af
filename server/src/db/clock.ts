import { sql, type SQL } from 'drizzle-orm';

/** The database's clock, on which all instances agree. */
export const databaseNow = sql`now()`;

export function buildExpiryTime(lifetimeMs: number): SQL {
  return sql`now() + make_interval(secs => ${lifetimeMs / 1000})`;
}
