import { createTestDatabase } from '@/testing/database';
import { now } from '@/testing/time';
import { findOrCreateRoom } from './rooms';

it('matches a room name without regard to case or outer spaces', async () => {
  const database = await createTestDatabase();
  const roomId = await findOrCreateRoom(database, 'Küche', now);

  expect(await findOrCreateRoom(database, ' KÜCHE ', now)).toBe(roomId);
});
