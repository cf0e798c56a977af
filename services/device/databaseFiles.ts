import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement, and returns each row as an array of column values. */
  execute(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/** Each account has its own SQLite file. */
export interface DatabaseFiles {
  openDatabase(userId: string): Promise<SqlConnection>;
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
};
