import { createTestConnection, createTestDatabase } from '@/testing/database';
import { insertRoutine, listOccurrences } from '@/testing/routines';
import { getChecklist } from './checklistQueries';
import { migrateDatabase, migrations } from './migrate';
import journal from './migrations/meta/_journal.json';
import { getScore } from './points';
import { listRoomSummaries } from './rooms';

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

describe('a database of the first version', () => {
  const insertStatements = [
    "INSERT INTO members VALUES ('member', 'Sam')",
    "INSERT INTO rooms VALUES ('room', 'Kitchen', 1)",
    "INSERT INTO room_scans VALUES ('scan', 'room', 10, 'photo.jpg', 'done', NULL, 0, 1)",
    "INSERT INTO checklists VALUES ('checklist', 'scan', 'scan', 'room', 'Kitchen', 1, NULL, '2027-01-11')",
    "INSERT INTO tasks VALUES ('task', 'checklist', 0, 'Sweep', '', 3, 'member', 1, 2)",
    "INSERT INTO points_events VALUES ('event', 'task', 5, 'task', 3, '2027-01-11', 2)",
  ];

  async function openFirstVersionDatabase() {
    const connection = createTestConnection();
    await migrateDatabase(connection, migrations.slice(0, 1));
    for (const statement of insertStatements) await connection.execute(statement);
    return createTestDatabase(connection);
  }

  it('keeps its checklists with their room, photo and tasks', async () => {
    const database = await openFirstVersionDatabase();

    expect(await getChecklist(database, 'checklist')).toMatchObject({
      title: 'Kitchen',
      roomId: 'room',
      photoUri: 'photo.jpg',
      tasks: [{ title: 'Sweep', memberId: 'member', done: true }],
    });
  });

  it('keeps its score', async () => {
    const database = await openFirstVersionDatabase();

    expect(await getScore(database, '2027-01-11')).toMatchObject({ totalPoints: 5, currentStreak: 1 });
  });

  it('keeps the date on which a room was last cleaned', async () => {
    const database = await openFirstVersionDatabase();

    expect(await listRoomSummaries(database)).toMatchObject([{ lastCleanedDate: '2027-01-11' }]);
  });

  it('stores routines', async () => {
    const database = await openFirstVersionDatabase();

    await insertRoutine(database, { repeatDays: [1] });

    expect(await listOccurrences(database, '2027-01-11')).toHaveLength(1);
  });
});
