import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;
const migrationsDirectory = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Opens a connection pool, and throws a StartupError when the database does not answer. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without a listener, a dropped idle connection is an uncaught exception.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  try {
    await pool.query('select 1');
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'the server is unreachable';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${reason}. Check DATABASE_URL.`,
    );
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: migrationsDirectory });
}
