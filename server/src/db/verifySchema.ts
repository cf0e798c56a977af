import { getTableName } from 'drizzle-orm';
import { StartupError } from '../config.ts';
import type { Database } from './connection.ts';
import * as schema from './schema.ts';

/** Throws a StartupError when the database lacks a table or column that this build uses. */
export async function verifySchema(database: Database): Promise<void> {
  for (const table of Object.values(schema)) {
    try {
      await database.select().from(table).limit(0);
    } catch (cause) {
      throw new StartupError(`Cannot read table ${getTableName(table)}. Run: npm run db:migrate`, { cause });
    }
  }
}
