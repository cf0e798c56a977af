import type { IsoDate } from '@/types/calendar';
import type { DateRange } from '@/types/plan';
import { addDaysToDate, formatDate } from './isoDate';

/** Returns "Monday 11 January". */
export function formatFullDate(date: IsoDate): string {
  return formatDate(date, 'EEEE d MMMM');
}

/** Returns "Today", "Tomorrow", "Yesterday" or "Friday 15". */
export function describeDay(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  if (date === addDaysToDate(today, 1)) return 'Tomorrow';
  if (date === addDaysToDate(today, -1)) return 'Yesterday';
  return formatDate(date, 'EEEE d');
}

/** Returns "11 – 17 January" or "29 Mar – 4 Apr", with the year when the week ends in another year. */
export function describeWeek({ startDate, endDate }: DateRange, today: IsoDate): string {
  const isOneMonth = formatDate(startDate, 'M') === formatDate(endDate, 'M');
  const text = isOneMonth
    ? `${formatDate(startDate, 'd')} – ${formatDate(endDate, 'd MMMM')}`
    : `${formatDate(startDate, 'd MMM')} – ${formatDate(endDate, 'd MMM')}`;
  const year = formatDate(endDate, 'yyyy');
  return year === formatDate(today, 'yyyy') ? text : `${text} ${year}`;
}
