import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { connectDatabase, migrateDatabase, type Database } from '../src/db/connection.ts';
import { replaceDatabaseName } from './databaseUrl.ts';

export async function createDatabaseIfMissing(databaseUrl: string, logger: Logger): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenance = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), logger);
  try {
    const { rowCount } = await maintenance.execute(
      sql`select from pg_database where datname = ${databaseName}`,
    );
    if (rowCount === 0) await maintenance.execute(sql`create database ${sql.identifier(databaseName)}`);
  } finally {
    await maintenance.$client.end();
  }
}

/** Creates the database when it is missing, migrates it and returns a connection. */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  await createDatabaseIfMissing(databaseUrl, logger);
  const database = await connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  return database;
}
