import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import journal from '../drizzle/meta/_journal.json' with { type: 'json' };
import { connectDatabase, migrateDatabase } from '../src/db/connection.ts';
import { createLogger } from '../src/logger.ts';
import { createEmptyDatabase, selectAllRows } from './support/testDatabase.ts';

/** Creates a database on which the migrations up to and including `lastIndex` have run. */
async function createEarlierDatabase(lastIndex) {
  const directory = await mkdtemp(join(tmpdir(), 'roomglint-migrations-'));
  const { url, dropDatabase } = await createEmptyDatabase();
  const database = await connectDatabase(url, createLogger('silent'));
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase();
    await rm(directory, { recursive: true });
  });

  const entries = journal.entries.slice(0, lastIndex + 1);
  await cp(new URL('../drizzle', import.meta.url), directory, { recursive: true });
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder: directory });
  return database;
}

it.each(journal.entries.slice(0, -1))(
  'keeps a user and a session in an upgrade from $tag',
  async ({ idx }) => {
    const database = await createEarlierDatabase(idx);
    await database.execute(sql`insert into users (email, password_hash) values ('user@example.com', 'hash')`);
    await database.execute(
      sql`insert into sessions (token_hash, user_id) select 'token-hash', id from users`,
    );

    await migrateDatabase(database);

    expect(await selectAllRows(database)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ email: 'user@example.com', passwordHash: 'hash' }),
        expect.objectContaining({ tokenHash: 'token-hash' }),
      ]),
    );
  },
);
