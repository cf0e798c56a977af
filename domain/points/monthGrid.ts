import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { addDaysToDate, toIsoDate } from '@/domain/calendar/isoDate';
import { getWeekDates } from '@/domain/calendar/week';
import type { IsoDate, Weekday } from '@/types/calendar';

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset: number): IsoDate {
  return toIsoDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Returns the month as rows of seven dates, with null for the dates of adjacent months. */
export function getMonthGrid(monthStart: IsoDate, firstWeekday: Weekday): (IsoDate | null)[][] {
  const nextMonthStart = getMonthStart(monthStart, 1);
  const maxWeekCount = 6;
  return Array.from({ length: maxWeekCount }, (_, weekIndex) =>
    getWeekDates(addDaysToDate(monthStart, weekIndex * 7), firstWeekday).map((date) =>
      date >= monthStart && date < nextMonthStart ? date : null,
    ),
  ).filter((week) => week.some((date) => date !== null));
}
