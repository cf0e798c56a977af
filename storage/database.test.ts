import { createTestConnection } from '@/testing/database';
import { now } from '@/testing/time';
import { initializeDatabase } from './database';
import { findOrCreateRoom, listRooms } from './rooms';

describe('database queue', () => {
  it('switches foreign keys on', async () => {
    const connection = createTestConnection();

    await initializeDatabase(connection);

    expect(await connection.execute('PRAGMA foreign_keys')).toEqual([[1]]);
  });

  it('commits only the concurrent transactions that succeed', async () => {
    const queue = await initializeDatabase(createTestConnection());

    await Promise.allSettled(
      Array.from({ length: 50 }, (_, index) =>
        queue.runTransaction(async (database) => {
          await findOrCreateRoom(database, `Room ${index}`, now);
          if (index % 2 === 1) throw new Error('Simulated failure');
        }),
      ),
    );

    expect(await queue.runQuery(listRooms)).toHaveLength(25);
  });

  it('includes a transaction that was requested while the query ran', async () => {
    const queue = await initializeDatabase(createTestConnection());

    const rooms = queue.runQuery(listRooms);
    await queue.runTransaction((database) => findOrCreateRoom(database, 'Kitchen', now));

    expect(await rooms).toHaveLength(1);
  });
});
