import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { IsoDate } from '@/types/calendar';

const DAY_MS = 24 * 60 * 60 * 1000;

export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date((getEpochDay(date) + dayCount) * DAY_MS).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

/** Returns the days since 1970-01-01. A date-only string parses as UTC, so the time zone has no effect. */
export function getEpochDay(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: IsoDate, pattern: string): string {
  return format(parseISO(date), pattern);
}
