import { createTestConnection } from '@/testing/database';
import { migrateDatabase, migrations } from './migrate';
import journal from './migrations/meta/_journal.json';

const LIST_TABLES = 'SELECT name FROM sqlite_master ORDER BY name';

describe('migrateDatabase', () => {
  it('lists every generated migration', () => {
    expect(migrations).toHaveLength(journal.entries.length);
  });

  it('applies only the missing migrations', async () => {
    const connection = createTestConnection();
    await migrateDatabase(connection, ['CREATE TABLE a (id)']);

    await migrateDatabase(connection, ['CREATE TABLE a (id)', 'CREATE TABLE b (id)']);

    expect(await connection.execute(LIST_TABLES)).toEqual([['a'], ['b']]);
  });

  it('rolls back a migration that fails midway', async () => {
    const connection = createTestConnection();

    await expect(
      migrateDatabase(connection, ['CREATE TABLE a (id);--> statement-breakpoint INVALID']),
    ).rejects.toBeDefined();

    expect(await connection.execute(LIST_TABLES)).toEqual([]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = createTestConnection();
    await connection.execute('PRAGMA user_version = 99');

    await expect(migrateDatabase(connection)).rejects.toThrow('version 99 is newer');
  });
});
