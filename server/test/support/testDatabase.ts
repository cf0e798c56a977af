import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { prepareDatabase } from '../../dev/database.ts';
import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '../../dev/databaseUrl.ts';
import { connectDatabase, type Database } from '../../src/db/connection.ts';
import * as schema from '../../src/db/schema.ts';
import { createLogger } from '../../src/logger.ts';

const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const logger = createLogger('silent');
const tables = Object.values(schema);

/** Creates a migrated database with a unique name, so that test files can run in parallel. */
export async function createTestDatabase() {
  const databaseName = `roomglint_test_${randomUUID().slice(0, 8)}`;
  const url = replaceDatabaseName(serverUrl, databaseName);
  const database = await prepareDatabase(url, logger);

  async function dropDatabase() {
    await database.$client.end();
    const maintenance = await connectDatabase(replaceDatabaseName(serverUrl, 'postgres'), logger);
    await maintenance.execute(sql`drop database ${sql.identifier(databaseName)} with (force)`);
    await maintenance.$client.end();
  }

  return { url, database, dropDatabase };
}

export async function truncateTables(database: Database) {
  await database.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
}

/** Returns every row of every table. */
export async function selectAllRows(database: Database) {
  const rowsByTable = await Promise.all(tables.map((table) => database.select().from(table)));
  return rowsByTable.flat();
}
