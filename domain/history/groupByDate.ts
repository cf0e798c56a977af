import { addDaysToDate, formatDate } from '@/domain/calendar/isoDate';
import { getLogicalDate } from '@/domain/calendar/logicalDate';
import { getWeekDates } from '@/domain/calendar/week';
import type { IsoDate, Timestamp, Weekday } from '@/types/calendar';

interface CalendarOptions {
  today: IsoDate;
  dayStartHour: number;
  firstWeekday: Weekday;
}

interface DateSection<Entry> {
  title: string;
  /** `dateCaption` is set when the section covers more than one day. */
  data: (Entry & { dateCaption?: string })[];
}

function describeDate(
  date: IsoDate,
  today: IsoDate,
  weekDates: IsoDate[],
): { title: string; dateCaption?: string } {
  if (date >= today) return { title: 'Today' };
  if (date === addDaysToDate(today, -1)) return { title: 'Yesterday' };
  return {
    title: weekDates.includes(date) ? 'This week' : formatDate(date, 'MMMM yyyy'),
    dateCaption: formatDate(date, 'EEE d MMM'),
  };
}

/** Groups `entries`, which are sorted newest first, into Today, Yesterday, This week and months. */
export function groupByDate<Entry extends { createdAt: Timestamp }>(
  entries: Entry[],
  { today, dayStartHour, firstWeekday }: CalendarOptions,
): DateSection<Entry>[] {
  const weekDates = getWeekDates(today, firstWeekday);
  const sections: DateSection<Entry>[] = [];
  for (const entry of entries) {
    const date = getLogicalDate(new Date(entry.createdAt), dayStartHour);
    const { title, dateCaption } = describeDate(date, today, weekDates);
    const datedEntry = { ...entry, dateCaption };
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(datedEntry);
    else sections.push({ title, data: [datedEntry] });
  }
  return sections;
}
