import type { IsoDate, Weekday } from '@/types/calendar';
import { addDaysToDate } from './isoDate';

const WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6];

/** Returns the seven dates of the week that contains `date` and begins on `firstWeekday`. */
export function getWeekDates(date: IsoDate, firstWeekday: Weekday): IsoDate[] {
  const dayIndex = (new Date(date).getUTCDay() - firstWeekday + WEEKDAYS.length) % WEEKDAYS.length;
  return WEEKDAYS.map((index) => addDaysToDate(date, index - dayIndex));
}
