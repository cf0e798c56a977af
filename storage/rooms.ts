import { isSameName, normalizeLine } from '@/domain/text';
import type { LogicalTime } from '@/types/calendar';
import type { Room } from '@/types/scan';
import type { Database } from './database';
import { createId } from './rows';
import { rooms } from './schema';

export function listRooms(database: Database): Promise<Room[]> {
  return database.select().from(rooms).orderBy(rooms.createdAt);
}

/** Returns the id of the room called `name`, and creates the room when there is none. */
export async function findOrCreateRoom(database: Database, name: string, now: LogicalTime): Promise<string> {
  // Compared here because SQLite's NOCASE collation folds ASCII only.
  const existing = (await listRooms(database)).find((room) => isSameName(room.name, name));
  if (existing) return existing.id;
  const id = createId();
  await database.insert(rooms).values({ id, name: normalizeLine(name), createdAt: now.timestamp });
  return id;
}
