import type { SqlConnection } from '@/services/device/databaseFiles';

export async function runInTransaction<Value>(
  connection: SqlConnection,
  operation: () => Promise<Value>,
): Promise<Value> {
  await connection.execute('BEGIN');
  try {
    const value = await operation();
    await connection.execute('COMMIT');
    return value;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
