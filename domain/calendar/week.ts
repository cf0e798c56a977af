import type { IsoDate, Weekday } from '@/types/calendar';
import type { DateRange } from '@/types/plan';
import { addDaysToDate } from './isoDate';

export const DAYS_PER_WEEK = 7;
export const MONDAY: Weekday = 1;
export const WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function getWeekday(date: IsoDate): Weekday {
  // A date-only string parses as UTC.
  return new Date(date).getUTCDay() as Weekday;
}

/** Returns the seven weekdays in display order. */
export function getOrderedWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}

/** Returns the latest date on or before `date` that falls on `firstWeekday`. */
export function getWeekStart(date: IsoDate, firstWeekday: Weekday): IsoDate {
  return addDaysToDate(date, -getOrderedWeekdays(firstWeekday).indexOf(getWeekday(date)));
}

export function getWeekRange(date: IsoDate, firstWeekday: Weekday): DateRange {
  const startDate = getWeekStart(date, firstWeekday);
  return { startDate, endDate: addDaysToDate(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the seven dates of the week that contains `date` and begins on `firstWeekday`. */
export function getWeekDates(date: IsoDate, firstWeekday: Weekday): IsoDate[] {
  const startDate = getWeekStart(date, firstWeekday);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(startDate, index));
}
