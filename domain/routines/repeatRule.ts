import { addDaysToDate, getEpochDay } from '@/domain/calendar/isoDate';
import {
  DAYS_PER_WEEK,
  getOrderedWeekdays,
  getWeekday,
  getWeekStart,
  MONDAY,
  WEEKDAY_NAMES,
} from '@/domain/calendar/week';
import type { IsoDate, Weekday } from '@/types/calendar';
import type { RepeatRule } from '@/types/routine';

export const INTERVAL_WEEKS_OPTIONS = [1, 2, 3, 4];

const namedDaySets: { name: string; weekdays: Weekday[] }[] = [
  { name: 'Every day', weekdays: [0, 1, 2, 3, 4, 5, 6] },
  { name: 'Weekdays', weekdays: [1, 2, 3, 4, 5] },
  { name: 'Weekends', weekdays: [0, 6] },
];

type RepeatPattern = Omit<RepeatRule, 'startDate'>;

/** Weeks are counted from Monday on every device, so that a change of region moves no date. */
function matchesWeekAndDay({ repeatDays, intervalWeeks, startDate }: RepeatRule, date: IsoDate): boolean {
  if (!repeatDays.includes(getWeekday(date))) return false;
  const dayIndex = getEpochDay(date) - getEpochDay(getWeekStart(startDate, MONDAY));
  return Math.floor(dayIndex / DAYS_PER_WEEK) % intervalWeeks === 0;
}

/** The result may be before `rule.startDate`. */
function findMatchingDate(rule: RepeatRule, fromDate: IsoDate): IsoDate | undefined {
  const dates = Array.from({ length: rule.intervalWeeks * DAYS_PER_WEEK }, (_, index) =>
    addDaysToDate(fromDate, index),
  );
  return dates.find((date) => matchesWeekAndDay(rule, date));
}

export function isRepeatDate(rule: RepeatRule, date: IsoDate): boolean {
  return date >= rule.startDate && matchesWeekAndDay(rule, date);
}

/** Returns the first repeat on or after `fromDate`, or undefined when `rule` has no repeat days. */
export function findNextRepeatDate(rule: RepeatRule, fromDate: IsoDate): IsoDate | undefined {
  return findMatchingDate(rule, fromDate > rule.startDate ? fromDate : rule.startDate);
}

/** Returns a rule for `repeatDays` in the same weeks as `rule`, with no repeat before `fromDate`. */
export function replaceRepeatDays(rule: RepeatRule, repeatDays: Weekday[], fromDate: IsoDate): RepeatRule {
  const startDate = findMatchingDate({ ...rule, repeatDays }, fromDate) ?? rule.startDate;
  return { repeatDays, intervalWeeks: rule.intervalWeeks, startDate };
}

/** Returns the rule that starts on the first of `repeatDays` on or after `fromDate`. */
export function createRepeatRule(
  { repeatDays, intervalWeeks }: RepeatPattern,
  fromDate: IsoDate,
): RepeatRule {
  const startDate = findNextRepeatDate({ repeatDays, intervalWeeks: 1, startDate: fromDate }, fromDate);
  return { repeatDays, intervalWeeks, startDate: startDate ?? fromDate };
}

/** Returns the dates on which `pattern` can start: the soonest, then one in each further week of its interval. */
export function getStartDateOptions(pattern: RepeatPattern, today: IsoDate): IsoDate[] {
  const soonestDate = createRepeatRule(pattern, today).startDate;
  const weekStart = getWeekStart(soonestDate, MONDAY);
  return Array.from({ length: pattern.intervalWeeks }, (_, weekIndex) =>
    weekIndex === 0
      ? soonestDate
      : createRepeatRule(pattern, addDaysToDate(weekStart, weekIndex * DAYS_PER_WEEK)).startDate,
  );
}

export function describeRepeatDays(repeatDays: Weekday[], firstWeekday: Weekday): string {
  const namedSet = namedDaySets.find(
    ({ weekdays }) =>
      weekdays.length === repeatDays.length && weekdays.every((day) => repeatDays.includes(day)),
  );
  if (namedSet) return namedSet.name;
  const names = getOrderedWeekdays(firstWeekday)
    .filter((weekday) => repeatDays.includes(weekday))
    .map((weekday) => WEEKDAY_NAMES[weekday]);
  return names.length === 1 ? `${names[0]}s` : names.map((name) => name.slice(0, 3)).join(', ');
}

/** Returns a caption such as "Weekdays", "Mon, Thu" or "Sundays, every 2 weeks". */
export function describeRepeatRule(
  { repeatDays, intervalWeeks }: RepeatPattern,
  firstWeekday: Weekday,
): string {
  if (repeatDays.length === 0) return 'Any day';
  const days = describeRepeatDays(repeatDays, firstWeekday);
  return intervalWeeks === 1 ? days : `${days}, every ${intervalWeeks} weeks`;
}
