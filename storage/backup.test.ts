import { getTableColumns, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { foreignKeysByTable, uniqueKeysByTable } from '@/domain/backup/findConstraintViolation';
import { recordsSchema } from '@/domain/backup/recordsSchema';
import { summarizeRecords } from '@/domain/backup/summarizeRecords';
import { buildBackup } from '@/testing/backup';
import { insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { getRecordSummary, readAllRecords, replaceAllRecords } from './backup';
import * as schema from './schema';

const tables = Object.entries(schema).filter(([, value]) => is(value, SQLiteTable));

describe.each(tables)('the backup format of table %s', (tableName, table) => {
  const { indexes, foreignKeys } = getTableConfig(table);

  it('has every column', () => {
    const fields = Object.keys(recordsSchema.shape[tableName]?.element.shape ?? {});

    expect(fields.sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  });

  it('has every unique key', () => {
    const uniqueIndexes = indexes.filter(({ config }) => config.unique);

    expect(uniqueKeysByTable[tableName] ?? []).toEqual(
      uniqueIndexes.map(({ config }) => config.columns.map((column) => column.name)),
    );
  });

  it('has every foreign key', () => {
    expect(Object.keys(foreignKeysByTable[tableName] ?? {})).toEqual(
      foreignKeys.map((foreignKey) => foreignKey.reference().columns[0].name),
    );
  });
});

describe('replaceAllRecords', () => {
  it('leaves exactly the given records', async () => {
    const database = await createTestDatabase();
    await insertChecklist(database, { doneCount: 3 });
    const { records } = buildBackup();

    await replaceAllRecords(database, records);

    expect(await readAllRecords(database)).toEqual(records);
  });

  it('keeps every row, in order, across several chunks', async () => {
    const database = await createTestDatabase();
    const { records } = buildBackup();
    records.tasks = Array.from({ length: 4001 }, (_, index) => ({
      ...records.tasks[0],
      id: `task-${index}`,
    }));

    await replaceAllRecords(database, records);

    expect((await readAllRecords(database)).tasks).toEqual(records.tasks);
  });

  it.each(['007', 'null', '["a"]', '🧽 \\ \' "'])('stores the text %s unchanged', async (name) => {
    const database = await createTestDatabase();
    const { records } = buildBackup();
    records.rooms[0].name = name;

    await replaceAllRecords(database, records);

    expect((await readAllRecords(database)).rooms[0].name).toBe(name);
  });
});

it('summarizes the database as it does a backup of it', async () => {
  const database = await createTestDatabase();
  const { records } = buildBackup();
  await replaceAllRecords(database, records);

  expect(await getRecordSummary(database)).toEqual(summarizeRecords(records));
});
