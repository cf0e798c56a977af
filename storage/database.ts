import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/services/device/databaseFiles';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

/** What repository functions query. They never open a transaction; their caller does. */
export type Database = SqliteRemoteDatabase;

type Operation<Value> = (database: Database) => Promise<Value>;

/** Runs operations on one connection, one at a time and in order. Operations must not nest. */
export interface DatabaseQueue {
  /** Reads. The result reflects every transaction requested before it resolves. */
  runQuery<Value>(operation: Operation<Value>): Promise<Value>;
  runTransaction<Value>(operation: Operation<Value>): Promise<Value>;
  /** Closes the connection after the queued operations. */
  close(): Promise<void>;
}

function createDatabaseQueue(connection: SqlConnection): DatabaseQueue {
  const database = drizzle(
    async (sql, parameters) => ({ rows: await connection.execute(sql, parameters) }),
    undefined,
    {
      casing: 'snake_case',
    },
  );
  let queueTail: Promise<unknown> = Promise.resolve();
  let requestedTransactionCount = 0;

  function enqueueJob<Value>(job: () => Promise<Value>): Promise<Value> {
    const result = queueTail.then(job);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function runQuery<Value>(operation: Operation<Value>): Promise<Value> {
    const initialTransactionCount = requestedTransactionCount;
    const value = await enqueueJob(() => operation(database));
    // A stale result would overwrite the optimistic update of a transaction that is still queued.
    return requestedTransactionCount === initialTransactionCount ? value : runQuery(operation);
  }

  function runTransaction<Value>(operation: Operation<Value>): Promise<Value> {
    requestedTransactionCount += 1;
    return enqueueJob(() => runInTransaction(connection, () => operation(database)));
  }

  return { runQuery, runTransaction, close: () => enqueueJob(() => connection.close()) };
}

/** Migrates the database and takes ownership of `connection`, which is closed on failure. */
export async function initializeDatabase(connection: SqlConnection): Promise<DatabaseQueue> {
  try {
    await migrateDatabase(connection);
    // Enabled after migrating, because a migration that rebuilds a table must not cascade.
    await connection.execute('PRAGMA foreign_keys = ON');
    // A negative value is in KiB. A restore of years of records writes indexes far larger than the 2 MB default.
    await connection.execute('PRAGMA cache_size = -32000');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabaseQueue(connection);
}
