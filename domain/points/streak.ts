import { getEpochDay } from '@/domain/calendar/isoDate';
import type { IsoDate } from '@/types/calendar';
import type { DateRange } from '@/types/plan';

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

interface EpochDayRange {
  startDay: number;
  endDay: number;
}

function toEpochDayRange({ startDate, endDate }: DateRange): EpochDayRange {
  return { startDay: getEpochDay(startDate), endDay: getEpochDay(endDate) };
}

/** Returns whether a day that is not paused lies strictly between two epoch days. */
function hasMissedDay(previousDay: number, nextDay: number, pauses: EpochDayRange[]): boolean {
  for (let day = previousDay + 1; day < nextDay; day += 1) {
    if (!pauses.some(({ startDay, endDay }) => startDay <= day && day <= endDay)) return true;
  }
  return false;
}

/**
 * `activeRanges` are the runs of consecutive logical dates with a task done, in ascending order. A paused
 * day with no task neither ends a streak nor adds to it.
 */
export function getStreaks(activeRanges: DateRange[], today: IsoDate, pauses: DateRange[] = []): Streaks {
  const pausedDays = pauses.map(toEpochDayRange);
  let streak = 0;
  let bestStreak = 0;
  let previousDay = 0;
  for (const { startDay, endDay } of activeRanges.map(toEpochDayRange)) {
    if (hasMissedDay(previousDay, startDay, pausedDays)) streak = 0;
    streak += endDay - startDay + 1;
    bestStreak = Math.max(bestStreak, streak);
    previousDay = endDay;
  }
  // Today does not count as missed until it has ended.
  return {
    currentStreak: hasMissedDay(previousDay, getEpochDay(today), pausedDays) ? 0 : streak,
    bestStreak,
  };
}
