import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { createDatabaseIfMissing } from '../../dev/database.ts';
import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '../../dev/databaseUrl.ts';
import { connectDatabase, migrateDatabase, type Database } from '../../src/db/connection.ts';
import * as schema from '../../src/db/schema.ts';
import { createLogger } from '../../src/logger.ts';

const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const logger = createLogger('silent');
const tables = Object.values(schema);

/** Creates a database with a unique name, so that test files can run in parallel. */
export async function createEmptyDatabase() {
  const databaseName = `roomglint_test_${randomUUID().slice(0, 8)}`;
  const url = replaceDatabaseName(serverUrl, databaseName);
  await createDatabaseIfMissing(url, logger);

  async function dropDatabase() {
    const maintenance = await connectDatabase(replaceDatabaseName(serverUrl, 'postgres'), logger);
    await maintenance.execute(sql`drop database ${sql.identifier(databaseName)} with (force)`);
    await maintenance.$client.end();
  }

  return { url, dropDatabase };
}

/** Creates a migrated database and connects to it. */
export async function createTestDatabase() {
  const { url, dropDatabase } = await createEmptyDatabase();
  const database = await connectDatabase(url, logger);
  await migrateDatabase(database);

  return {
    url,
    database,
    async dropDatabase() {
      await database.$client.end();
      await dropDatabase();
    },
  };
}

export async function truncateTables(database: Database) {
  await database.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
}

/** Returns every row of every table. */
export async function selectAllRows(database: Database) {
  const rowsByTable = await Promise.all(tables.map((table) => database.select().from(table)));
  return rowsByTable.flat();
}
