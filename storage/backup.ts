import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { TABLE_NAMES, type BackupRecords } from '@/domain/backup/recordsSchema';
import type { RecordSummary } from '@/domain/backup/summarizeRecords';
import type { Database } from './database';
import { getTotalPoints } from './points';
import * as schema from './schema';

const ROWS_PER_INSERT = 2000;

/** Reads in insertion order, which `replaceAllRecords` preserves. */
export async function readAllRecords(database: Database): Promise<BackupRecords> {
  function readRows<Table extends SQLiteTable>(table: Table) {
    return database
      .select()
      .from(table)
      .orderBy(sql`rowid`);
  }

  return {
    members: await readRows(schema.members),
    rooms: await readRows(schema.rooms),
    roomScans: await readRows(schema.roomScans),
    checklists: await readRows(schema.checklists),
    tasks: await readRows(schema.tasks),
    pointsEvents: await readRows(schema.pointsEvents),
    routines: await readRows(schema.routines),
    routineTasks: await readRows(schema.routineTasks),
    routineRuns: await readRows(schema.routineRuns),
    routineSkips: await readRows(schema.routineSkips),
    planEntries: await readRows(schema.planEntries),
    pauses: await readRows(schema.pauses),
    productChecks: await readRows(schema.productChecks),
    recipes: await readRows(schema.recipes),
  };
}

/** Binds each chunk as one JSON array, so that SQLite unpacks the values off the JavaScript thread. */
async function insertRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  const columnValues = Object.keys(getTableColumns(table)).map((column) => sql`value ->> ${column}`);
  const selectList = sql.join(columnValues, sql`, `);
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
    const json = JSON.stringify(rows.slice(startIndex, startIndex + ROWS_PER_INSERT));
    await database.insert(table).select(sql`select ${selectList} from json_each(${json})`);
  }
}

/** The caller runs this in a transaction. */
export async function replaceAllRecords(database: Database, records: BackupRecords): Promise<void> {
  // Referring tables are emptied first, so that no deletion cascades.
  for (const tableName of [...TABLE_NAMES].reverse()) await database.delete(schema[tableName]);
  for (const tableName of TABLE_NAMES) await insertRows(database, schema[tableName], records[tableName]);
}

export async function getRecordSummary(database: Database): Promise<RecordSummary> {
  return {
    totalPoints: await getTotalPoints(database),
    checklistCount: await database.$count(schema.checklists),
    routineCount: await database.$count(schema.routines),
    scanCount: await database.$count(schema.roomScans),
    productCheckCount: await database.$count(schema.productChecks),
    recipeCount: await database.$count(schema.recipes),
  };
}
