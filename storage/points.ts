import { eq, sql } from 'drizzle-orm';
import { POINTS_BY_KIND, type PointsKind } from '@/domain/points/points';
import { getStreaks, type Streaks } from '@/domain/points/streak';
import type { IsoDate, LogicalTime } from '@/types/calendar';
import type { DateRange } from '@/types/plan';
import type { Database } from './database';
import { listPauses } from './pauses';
import { requireRow } from './rows';
import { pointsEvents } from './schema';

export interface Score extends Streaks {
  totalPoints: number;
}

/** Does nothing when `refId` already has an event of this kind. */
export async function awardPoints(
  database: Database,
  event: { kind: PointsKind; refId: string; roomId?: string | null; minutes?: number },
  now: LogicalTime,
): Promise<void> {
  await database
    .insert(pointsEvents)
    .values({ ...event, points: POINTS_BY_KIND[event.kind], logicalDate: now.date, createdAt: now.timestamp })
    .onConflictDoNothing();
}

/** Removes a task's event, or all of a checklist's bonuses. */
export async function revokePoints(database: Database, refId: string): Promise<void> {
  await database.delete(pointsEvents).where(eq(pointsEvents.refId, refId));
}

export async function getTotalPoints(database: Database): Promise<number> {
  const rows = await database
    .select({ total: sql<number>`coalesce(sum(${pointsEvents.points}), 0)` })
    .from(pointsEvents);
  return requireRow(rows, 'the points total').total;
}

/** Groups the dates in SQLite, so that the JavaScript thread gets one row per run instead of one per day. */
function listActiveRanges(database: Database): Promise<DateRange[]> {
  const date = pointsEvents.logicalDate;
  // A date's day number minus its row number is constant within a run of consecutive dates.
  const rangeKey = sql`julianday(${date}) - row_number() over (order by ${date})`.as('range_key');
  const activeDates = database
    .select({ date, rangeKey })
    .from(pointsEvents)
    .where(eq(pointsEvents.kind, 'task'))
    .groupBy(date)
    .as('active_dates');
  const startDate = sql<IsoDate>`min(${activeDates.date})`;
  return database
    .select({ startDate, endDate: sql<IsoDate>`max(${activeDates.date})` })
    .from(activeDates)
    .groupBy(sql`${activeDates.rangeKey}`)
    .orderBy(startDate);
}

export async function getScore(database: Database, today: IsoDate): Promise<Score> {
  return {
    totalPoints: await getTotalPoints(database),
    ...getStreaks(await listActiveRanges(database), today, await listPauses(database)),
  };
}
