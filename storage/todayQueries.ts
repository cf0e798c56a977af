import {
  and,
  count,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  not,
  notInArray,
  or,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { getEarlierCutoffDate } from '@/domain/checklists/today';
import { getOccurrences } from '@/domain/routines/occurrences';
import type { IsoDate } from '@/types/calendar';
import type { ChecklistWithTasks } from '@/types/checklist';
import { listChecklists } from './checklistQueries';
import type { Database } from './database';
import { getPlanRecords } from './planQueries';
import { requireRow } from './rows';
import { checklists, pointsEvents, routineRuns } from './schema';

export interface TodayChecklists {
  /** Open checklists that are planned for today or recently active, and those completed today, newest first. */
  checklists: ChecklistWithTasks[];
  earlierCount: number;
}

interface TodayPlan {
  today: IsoDate;
  /** The routines with an occurrence today. A skipped one counts, so that skipping brings back no past run. */
  routineIds: string[];
  openChecklists: ChecklistWithTasks[];
}

async function getTodayPlan(database: Database, today: IsoDate): Promise<TodayPlan> {
  const records = await getPlanRecords(database, { startDate: today, endDate: today });
  return {
    today,
    routineIds: [
      ...getOccurrences(records, today).flatMap(({ routine }) => routine?.id ?? []),
      ...records.skips.map((skip) => skip.routineId),
    ],
    openChecklists: records.checklists.filter(({ completedAt }) => completedAt === null),
  };
}

/** Matches the checklist of a past run whose routine has a later run or an occurrence today. */
function buildSupersededCondition(database: Database, { today, routineIds }: TodayPlan): SQL {
  const laterRuns = alias(routineRuns, 'later_runs');
  const hasLaterRun = exists(
    database
      .select({ date: laterRuns.date })
      .from(laterRuns)
      .where(and(eq(laterRuns.routineId, routineRuns.routineId), gt(laterRuns.date, routineRuns.date))),
  );
  const isPastRun = and(eq(routineRuns.checklistId, checklists.id), lt(routineRuns.date, today));
  return exists(
    database
      .select({ date: routineRuns.date })
      .from(routineRuns)
      .where(and(isPastRun, or(inArray(routineRuns.routineId, routineIds), hasLaterRun))),
  );
}

/** Matches the open checklists that `lastActiveDate` assigns to either Today or Earlier. */
function buildUnplannedCondition(database: Database, plan: TodayPlan): SQL | undefined {
  const plannedIds = plan.openChecklists.map(({ id }) => id);
  return and(
    isNull(checklists.completedAt),
    notInArray(checklists.id, plannedIds),
    not(buildSupersededCondition(database, plan)),
  );
}

function buildEarlierCondition(database: Database, plan: TodayPlan): SQL | undefined {
  const isInactive = lte(checklists.lastActiveDate, getEarlierCutoffDate(plan.today));
  return and(isInactive, buildUnplannedCondition(database, plan));
}

function buildRecentCondition(database: Database, plan: TodayPlan): SQL | undefined {
  const isRecent = gt(checklists.lastActiveDate, getEarlierCutoffDate(plan.today));
  const isCompletedToday = exists(
    database
      .select({ id: pointsEvents.id })
      .from(pointsEvents)
      .where(and(eq(pointsEvents.refId, checklists.id), gte(pointsEvents.logicalDate, plan.today))),
  );
  return and(isRecent, or(buildUnplannedCondition(database, plan), isCompletedToday));
}

export async function getTodayChecklists(database: Database, today: IsoDate): Promise<TodayChecklists> {
  const plan = await getTodayPlan(database, today);
  const recentChecklists = await listChecklists(database, buildRecentCondition(database, plan));
  const countRows = await database
    .select({ count: count() })
    .from(checklists)
    .where(buildEarlierCondition(database, plan));
  return {
    checklists: [...plan.openChecklists, ...recentChecklists].sort(
      (first, second) => second.createdAt - first.createdAt,
    ),
    earlierCount: requireRow(countRows, 'the count of earlier checklists').count,
  };
}

export async function listEarlierChecklists(
  database: Database,
  today: IsoDate,
  pageIndex: number,
): Promise<ChecklistWithTasks[]> {
  const plan = await getTodayPlan(database, today);
  return listChecklists(database, buildEarlierCondition(database, plan), pageIndex);
}
