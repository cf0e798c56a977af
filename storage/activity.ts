import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { IsoDate } from '@/types/calendar';
import type { Database } from './database';
import { requireRow } from './rows';
import { pointsEvents } from './schema';

/** Has an entry for each date on which a task was done. */
export type MinutesByDate = Record<IsoDate, number>;

const isTaskEvent = eq(pointsEvents.kind, 'task');

export async function getMinutesByDate(database: Database, dates: IsoDate[]): Promise<MinutesByDate> {
  const rows = await database
    .select({ date: pointsEvents.logicalDate, minutes: sql<number>`sum(${pointsEvents.minutes})` })
    .from(pointsEvents)
    .where(and(isTaskEvent, inArray(pointsEvents.logicalDate, dates)))
    .groupBy(pointsEvents.logicalDate);
  return Object.fromEntries(rows.map(({ date, minutes }) => [date, minutes]));
}

export async function countDoneTasks(database: Database): Promise<number> {
  const rows = await database.select({ count: count() }).from(pointsEvents).where(isTaskEvent);
  return requireRow(rows, 'the count of done tasks').count;
}
