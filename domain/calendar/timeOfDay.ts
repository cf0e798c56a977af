import { parseISO } from 'date-fns/parseISO';
import type { IsoDate, TimeOfDay, Timestamp } from '@/types/calendar';

export function createTimeOfDay(hour: number, minute = 0): TimeOfDay {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Returns "18:30" or "6:30 pm". */
export function formatTimeOfDay(time: TimeOfDay, is24HourClock: boolean): string {
  if (is24HourClock) return time;
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns the instant of `time` on the calendar date `date`, in the device's time zone. */
export function getLocalTimestamp(date: IsoDate, time: TimeOfDay): Timestamp {
  return parseISO(`${date}T${time}`).getTime();
}
