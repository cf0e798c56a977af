import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.ts';
import { PoolCheckoutError } from './errors.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
/**
 * Outlasts a model call, which pg's default of 10 s does not, so that a request does not wait for a new
 * connection. It is below the 4 minutes after which some load balancers silently drop an idle one.
 */
const IDLE_TIMEOUT_MS = 180_000;
const casing = 'snake_case';
const migrationsDirectory = fileURLToPath(new URL('../../drizzle', import.meta.url));

/**
 * Opens a connection pool, and throws a StartupError when the database does not answer. `queryTimeoutMs`
 * discards a connection that stops answering without closing, as in a failover.
 */
export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  queryTimeoutMs?: number,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // An `error` event with no listener ends the process. The pool emits it for an idle connection only, so
  // a connection that is checked out for a transaction needs its own listener.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ error }, 'Database connection failed'));
  });
  try {
    await pool.query('select 1');
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'the server is unreachable';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${reason}. Check DATABASE_URL.`,
    );
  }
  return drizzle({ client: pool, casing });
}

/**
 * Replaces `database.transaction`, which never returns its connection to the pool when BEGIN fails, as it
 * does during a PostgreSQL restart.
 */
export async function runInTransaction<Result>(
  database: Database,
  runStatements: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause) => {
    throw new PoolCheckoutError('No connection is available for the transaction', { cause });
  });
  try {
    const result = await drizzle({ client, casing }).transaction(runStatements);
    client.release();
    return result;
  } catch (error) {
    // `true` destroys the connection, because its ROLLBACK may have failed too.
    client.release(true);
    throw error;
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: migrationsDirectory });
}
