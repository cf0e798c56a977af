import { addDaysToDate, toIsoDate } from '@/domain/calendar/isoDate';
import { getLocalTimestamp } from '@/domain/calendar/timeOfDay';
import { sumMinutes } from '@/domain/checklists/progress';
import { formatCount } from '@/domain/text';
import type { IsoDate, Timestamp } from '@/types/calendar';
import type { DateRange, PlanRecords, Reminder } from '@/types/plan';
import type { Routine } from '@/types/routine';
import { findPause } from './findPause';
import { getOccurrences, isOccurrenceDone, isOccurrencePlanned } from './occurrences';

/** iOS holds at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

/** Long enough for the rarest routine, once in 4 weeks, to exceed MAX_REMINDER_COUNT. */
const RANGE_DAY_COUNT = 5 * 365;

/** Returns the range of the records that `getReminders` needs. */
export function getReminderRange(today: IsoDate): DateRange {
  return { startDate: today, endDate: addDaysToDate(today, RANGE_DAY_COUNT) };
}

/** Groups routines by reminder instant after `now`, up to the first day that exceeds MAX_REMINDER_COUNT. */
function groupRoutinesByTimestamp(records: PlanRecords, now: Timestamp): Map<Timestamp, Routine[]> {
  const groups = new Map<Timestamp, Routine[]>();
  const { startDate, endDate } = records.range;
  for (
    let date = startDate;
    date <= endDate && groups.size <= MAX_REMINDER_COUNT;
    date = addDaysToDate(date, 1)
  ) {
    if (findPause(records.pauses, date)) continue;
    for (const occurrence of getOccurrences(records, date).filter(isOccurrencePlanned)) {
      const { routine } = occurrence;
      if (!routine?.reminderTime || isOccurrenceDone(occurrence)) continue;
      const timestamp = getLocalTimestamp(date, routine.reminderTime);
      if (timestamp > now) groups.set(timestamp, [...(groups.get(timestamp) ?? []), routine]);
    }
  }
  return groups;
}

function createReminder(
  timestamp: Timestamp,
  content: Pick<Reminder, 'title' | 'body' | 'routineId'>,
): Reminder {
  const date = toIsoDate(new Date(timestamp));
  return { ...content, timestamp, date, id: `reminder:${timestamp}:${content.routineId ?? 'all'}` };
}

function createRoutineReminder(timestamp: Timestamp, routines: Routine[]): Reminder {
  const tasks = routines.flatMap((routine) => routine.tasks);
  const size = `${formatCount(tasks.length, 'task')}, about ${formatCount(sumMinutes(tasks), 'minute')}.`;
  const [routine] = routines;
  if (routine && routines.length === 1) {
    return createReminder(timestamp, {
      title: routine.name,
      body: `${size} Tap to start.`,
      routineId: routine.id,
    });
  }
  return createReminder(timestamp, {
    title: `${routines.length} routines are ready`,
    body: `${routines.map(({ name }) => name).join(', ')}: ${size}`,
    routineId: null,
  });
}

function createRenewalReminder(timestamp: Timestamp): Reminder {
  return createReminder(timestamp, {
    title: 'Your routines are here when you want them',
    body: 'Open Roomglint to keep your reminders coming.',
    routineId: null,
  });
}

/**
 * Returns the soonest reminders after `now`, in the device's time zone. The first that exceeds
 * MAX_REMINDER_COUNT becomes a request to open the app, which schedules the next ones.
 */
export function getReminders(records: PlanRecords, now: Timestamp): Reminder[] {
  const routines = records.routines.filter((routine) => routine.reminderTime !== null);
  if (routines.length === 0) return [];
  return [...groupRoutinesByTimestamp({ ...records, routines }, now)]
    .sort(([first], [second]) => first - second)
    .slice(0, MAX_REMINDER_COUNT + 1)
    .map(([timestamp, group], index) =>
      index < MAX_REMINDER_COUNT ? createRoutineReminder(timestamp, group) : createRenewalReminder(timestamp),
    );
}
