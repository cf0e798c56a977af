import { desc, eq, getTableColumns, max, sql } from 'drizzle-orm';
import { isSameName, normalizeLine } from '@/domain/text';
import type { IsoDate, LogicalTime } from '@/types/calendar';
import type { Room, RoomSummary } from '@/types/scan';
import type { Database } from './database';
import { createId } from './rows';
import { deleteScans } from './scanPhotos';
import { pointsEvents, rooms, roomScans } from './schema';

export function listRooms(database: Database): Promise<Room[]> {
  return database.select().from(rooms).orderBy(rooms.createdAt);
}

/** Returns the rooms in the order they were last cleaned, with those never cleaned first. */
export function listRoomSummaries(database: Database): Promise<RoomSummary[]> {
  const latestPhoto = database
    .select({ photoUri: sql`coalesce(${roomScans.afterPhotoUri}, ${roomScans.photoUri})` })
    .from(roomScans)
    .where(eq(roomScans.roomId, rooms.id))
    .orderBy(desc(roomScans.createdAt))
    .limit(1);
  const lastCleanedDate = database
    .select({ date: max(pointsEvents.logicalDate) })
    .from(pointsEvents)
    .where(eq(pointsEvents.roomId, rooms.id));

  return database
    .select({
      ...getTableColumns(rooms),
      photoUri: sql<string | null>`${latestPhoto}`,
      lastCleanedDate: sql<IsoDate | null>`${lastCleanedDate}`.as('last_cleaned_date'),
    })
    .from(rooms)
    .orderBy((room) => [room.lastCleanedDate, room.createdAt]);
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

export async function renameRoom(database: Database, { id, name }: Pick<Room, 'id' | 'name'>): Promise<void> {
  await database.update(rooms).set({ name }).where(eq(rooms.id, id));
}

/** Deletes the room and its scans, and keeps its checklists. Returns the unused photo file names. */
export async function deleteRoom(database: Database, roomId: string): Promise<string[]> {
  const fileNames = await deleteScans(database, eq(roomScans.roomId, roomId));
  await database.delete(rooms).where(eq(rooms.id, roomId));
  return fileNames;
}
