import SqliteDatabase from 'libsql';
import type { DatabaseFiles, SqlConnection } from '@/services/device/databaseFiles';
import { initializeDatabase } from '@/storage/database';

export function createTestConnection(sqlite = new SqliteDatabase(':memory:')): SqlConnection {
  let isOpen = true;
  // expo-sqlite opens with foreign keys off, so tests prove that the app switches them on.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  return {
    async execute(sql, parameters = []) {
      if (!isOpen) throw new Error('The connection is closed');
      const statement = sqlite.prepare(sql);
      if (statement.columns().length > 0) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
    async close() {
      isOpen = false;
    },
  };
}

/** In-memory SQLite databases that keep their content when they are closed and opened again. */
export function createTestDatabaseFiles(): DatabaseFiles {
  const databases = new Map<string, SqliteDatabase.Database>();
  return {
    async openDatabase(userId) {
      if (!databases.has(userId)) databases.set(userId, new SqliteDatabase(':memory:'));
      return createTestConnection(databases.get(userId));
    },
    deleteDatabase: async (userId) => void databases.delete(userId),
  };
}

/** Returns a migrated database, for calling repository functions directly. */
export async function createTestDatabase(connection = createTestConnection()) {
  const queue = await initializeDatabase(connection);
  return queue.runQuery(async (database) => database);
}
