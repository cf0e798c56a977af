import { addDaysToDate } from '@/domain/calendar/isoDate';
import type { IsoDate, Timestamp } from '@/types/calendar';
import type { ChecklistWithTasks, Task } from '@/types/checklist';
import type { PlanRecords } from '@/types/plan';
import { getOpenTasks } from './progress';

const INACTIVE_DAY_COUNT = 3;
const MAX_VISIBLE_OPEN_TASK_COUNT = 5;

/** An open checklist last active on or before the returned date is listed under "Earlier". */
export function getEarlierCutoffDate(today: IsoDate): IsoDate {
  return addDaysToDate(today, -INACTIVE_DAY_COUNT);
}

function getLastActivityTime({ createdAt, tasks }: ChecklistWithTasks): Timestamp {
  return Math.max(createdAt, ...tasks.map((task) => task.doneAt ?? 0));
}

/** True when the checklist is on the plan after `today`, as an entry or a run, and not on `today`. */
export function isPlannedForLater(
  checklistId: string,
  { entries, runs }: PlanRecords,
  today: IsoDate,
): boolean {
  const dates = [
    ...entries.filter((entry) => entry.refId === checklistId),
    ...runs.filter((run) => run.checklistId === checklistId),
  ].map(({ date }) => date);
  return !dates.includes(today) && dates.some((date) => date > today);
}

/** Returns the open tasks in the order they are offered: unassigned ones, then those assigned to a member. */
export function getFocusTasks(tasks: Task[]): Task[] {
  const openTasks = getOpenTasks(tasks);
  return [
    ...openTasks.filter((task) => task.memberId === null),
    ...openTasks.filter((task) => task.memberId !== null),
  ];
}

/** Prefers an unassigned task, then the checklist that the user most recently created or worked on. */
export function findUpNextTask(checklists: ChecklistWithTasks[]): Task | undefined {
  const tasks = [...checklists]
    .sort((first, second) => getLastActivityTime(second) - getLastActivityTime(first))
    .flatMap((checklist) => checklist.tasks);
  return getFocusTasks(tasks)[0];
}

/** Returns a checklist's rows on Today: its first open tasks, and those just toggled, for undoing. */
export function getVisibleTasks(tasks: Task[], toggledTaskIds: ReadonlySet<string>): Task[] {
  const firstOpenTasks = getOpenTasks(tasks).slice(0, MAX_VISIBLE_OPEN_TASK_COUNT);
  return tasks.filter((task) => firstOpenTasks.includes(task) || toggledTaskIds.has(task.id));
}
