import { gte } from 'drizzle-orm';
import { addDaysToDate } from '@/domain/calendar/isoDate';
import type { LogicalTime } from '@/types/calendar';
import type { Pause } from '@/types/pause';
import type { Database } from './database';
import { pauses } from './schema';

export function listPauses(database: Database): Promise<Pause[]> {
  return database.select({ startDate: pauses.startDate, endDate: pauses.endDate }).from(pauses);
}

/** Makes today and all later days active. Past paused days stay paused, because the streak depends on them. */
export async function endPause(database: Database, now: LogicalTime): Promise<void> {
  await database.delete(pauses).where(gte(pauses.startDate, now.date));
  await database
    .update(pauses)
    .set({ endDate: addDaysToDate(now.date, -1) })
    .where(gte(pauses.endDate, now.date));
}

/** Replaces the remaining days of the current pause, if there is one. */
export async function startPause(database: Database, pause: Pause, now: LogicalTime): Promise<void> {
  await endPause(database, now);
  await database.insert(pauses).values(pause);
}
