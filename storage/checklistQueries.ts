import {
  and,
  count,
  desc,
  eq,
  exists,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lte,
  or,
  type SQL,
} from 'drizzle-orm';
import { getEarlierCutoffDate } from '@/domain/checklists/today';
import type { IsoDate } from '@/types/calendar';
import type { ChecklistWithTasks } from '@/types/checklist';
import type { Database } from './database';
import { PAGE_SIZE } from './paging';
import { requireRow } from './rows';
import { checklists, pointsEvents, roomScans, tasks } from './schema';

export interface TodayChecklists {
  /** Recently active open checklists and those completed today, newest first. */
  checklists: ChecklistWithTasks[];
  earlierCount: number;
}

/** Returns the checklists that match `condition`, newest first; one page of them with a `pageIndex`. */
export async function listChecklists(
  database: Database,
  condition: SQL | undefined,
  pageIndex?: number,
): Promise<ChecklistWithTasks[]> {
  const query = database
    .select({ ...getTableColumns(checklists), photoUri: roomScans.photoUri })
    .from(checklists)
    .leftJoin(roomScans, eq(roomScans.id, checklists.scanId))
    .where(condition)
    .orderBy(desc(checklists.createdAt));
  const checklistRows = await (pageIndex === undefined
    ? query
    : query.limit(PAGE_SIZE).offset(pageIndex * PAGE_SIZE));
  const checklistIds = checklistRows.map((row) => row.id);
  const taskRows = await database
    .select()
    .from(tasks)
    .where(inArray(tasks.checklistId, checklistIds))
    .orderBy(tasks.position);
  return checklistRows.map((row) => ({
    ...row,
    tasks: taskRows.filter((task) => task.checklistId === row.id),
  }));
}

export async function getChecklist(
  database: Database,
  checklistId: string,
): Promise<ChecklistWithTasks | null> {
  const [checklist] = await listChecklists(database, eq(checklists.id, checklistId));
  return checklist ?? null;
}

function buildEarlierCondition(today: IsoDate): SQL | undefined {
  return and(isNull(checklists.completedAt), lte(checklists.lastActiveDate, getEarlierCutoffDate(today)));
}

export async function getTodayChecklists(database: Database, today: IsoDate): Promise<TodayChecklists> {
  const isRecent = gt(checklists.lastActiveDate, getEarlierCutoffDate(today));
  const isCompletedToday = exists(
    database
      .select({ id: pointsEvents.id })
      .from(pointsEvents)
      .where(and(eq(pointsEvents.refId, checklists.id), gte(pointsEvents.logicalDate, today))),
  );
  const countRows = await database
    .select({ count: count() })
    .from(checklists)
    .where(buildEarlierCondition(today));
  return {
    checklists: await listChecklists(
      database,
      and(isRecent, or(isNull(checklists.completedAt), isCompletedToday)),
    ),
    earlierCount: requireRow(countRows, 'the count of earlier checklists').count,
  };
}

export function listEarlierChecklists(
  database: Database,
  today: IsoDate,
  pageIndex: number,
): Promise<ChecklistWithTasks[]> {
  return listChecklists(database, buildEarlierCondition(today), pageIndex);
}

export function listRoomChecklists(
  database: Database,
  roomId: string,
  pageIndex: number,
): Promise<ChecklistWithTasks[]> {
  return listChecklists(database, eq(checklists.roomId, roomId), pageIndex);
}
