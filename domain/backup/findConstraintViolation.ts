import type { BackupProblem } from '@/types/result';
import { TABLE_NAMES, type BackupRecords, type TableName } from './recordsSchema';

type Row = Record<string, unknown>;

interface ConstraintViolation {
  problem: BackupProblem;
  path: string;
}

/** The unique keys other than `id`. */
export const uniqueKeysByTable: Partial<Record<TableName, string[][]>> = {
  checklists: [['scanId']],
  pointsEvents: [['refId', 'kind']],
  routineRuns: [['date', 'routineId'], ['checklistId']],
  routineSkips: [['date', 'routineId']],
  planEntries: [
    ['date', 'routineId'],
    ['checklistId', 'date'],
  ],
};

/** Maps each referring column to the table whose ids it holds. */
export const foreignKeysByTable: Partial<Record<TableName, Record<string, TableName>>> = {
  roomScans: { roomId: 'rooms' },
  checklists: { scanId: 'roomScans', roomId: 'rooms' },
  tasks: { checklistId: 'checklists', memberId: 'members' },
  pointsEvents: { roomId: 'rooms' },
  routineTasks: { routineId: 'routines', memberId: 'members' },
  routineRuns: { routineId: 'routines', checklistId: 'checklists' },
  routineSkips: { routineId: 'routines' },
  planEntries: { routineId: 'routines', checklistId: 'checklists' },
};

/** As in SQL, a key that contains null equals no other key. */
function findDuplicateIndex(rows: Row[], columns: string[]): number {
  const seenKeys = new Set<string>();
  return rows.findIndex((row) => {
    const values = columns.map((column) => row[column]);
    if (values.includes(null)) return false;
    const key = values.join();
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

/** Checks the database's constraints ahead of it, so that the user learns which record is wrong. */
export function findConstraintViolation(records: BackupRecords): ConstraintViolation | null {
  for (const tableName of TABLE_NAMES) {
    const rows: Row[] = records[tableName];

    for (const columns of [['id'], ...(uniqueKeysByTable[tableName] ?? [])]) {
      const index = findDuplicateIndex(rows, columns);
      if (index >= 0) return { problem: 'duplicateValue', path: `records.${tableName}[${index}]` };
    }

    for (const [column, parentName] of Object.entries(foreignKeysByTable[tableName] ?? {})) {
      const parentIds = new Set<unknown>(records[parentName].map((parent) => parent.id));
      const index = rows.findIndex((row) => row[column] !== null && !parentIds.has(row[column]));
      if (index >= 0)
        return { problem: 'missingReference', path: `records.${tableName}[${index}].${column}` };
    }
  }
  return null;
}
