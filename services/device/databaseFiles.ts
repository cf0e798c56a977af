import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const SIDE_FILE_SUFFIXES = ['-journal', '-wal', '-shm'];

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement, and returns each row as an array of column values. */
  execute(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/** Each account has its own SQLite file. */
export interface DatabaseFiles {
  openDatabase(userId: string): Promise<SqlConnection>;
  /** The database must be closed. Succeeds when it is already gone. */
  deleteDatabase(userId: string): Promise<void>;
}

function getFileName(userId: string): string {
  return `${userId}.db`;
}

export const databaseFiles: DatabaseFiles = {
  async openDatabase(userId) {
    const database = await openDatabaseAsync(getFileName(userId));
    return {
      async execute(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(userId) {
    const fileName = getFileName(userId);
    // deleteDatabaseAsync rejects for a missing file, and opening creates it.
    const database = await openDatabaseAsync(fileName);
    await database.closeAsync();
    await deleteDatabaseAsync(fileName);
    // Side files remain only after a crash, so these calls normally reject.
    await Promise.allSettled(SIDE_FILE_SUFFIXES.map((suffix) => deleteDatabaseAsync(fileName + suffix)));
  },
};
