import { getCalendars, getLocales } from 'expo-localization';
import { MONDAY, WEEKDAYS } from '@/domain/calendar/week';
import type { Weekday } from '@/types/calendar';

export interface Locale {
  /** An ISO 3166-1 alpha-2 code, such as GB. */
  getRegionCode(): string | null;
  getFirstWeekday(): Weekday;
  is24HourClock(): boolean;
}

export const locale: Locale = {
  getRegionCode: () => getLocales()[0].regionCode,
  getFirstWeekday() {
    // expo-localization numbers Sunday as 1.
    const { firstWeekday } = getCalendars()[0];
    return WEEKDAYS.find((weekday) => weekday + 1 === firstWeekday) ?? MONDAY;
  },
  is24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
