import { getEpochDay } from '@/domain/calendar/isoDate';
import type { IsoDate } from '@/types/calendar';
import type { Pause } from '@/types/pause';

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

/** Returns whether a day that is not paused lies strictly between two epoch days. */
function hasMissedDay(previousDay: number, nextDay: number, pauses: Pause[]): boolean {
  for (let day = previousDay + 1; day < nextDay; day += 1) {
    const isPaused = pauses.some(
      (pause) => getEpochDay(pause.startDate) <= day && day <= getEpochDay(pause.endDate),
    );
    if (!isPaused) return true;
  }
  return false;
}

/**
 * `activeDates` are the distinct logical dates with a task done, in ascending order. A paused day with no
 * task neither ends a streak nor adds to it.
 */
export function getStreaks(activeDates: IsoDate[], today: IsoDate, pauses: Pause[] = []): Streaks {
  let streak = 0;
  let bestStreak = 0;
  let previousDay = 0;
  for (const day of activeDates.map(getEpochDay)) {
    streak = hasMissedDay(previousDay, day, pauses) ? 1 : streak + 1;
    bestStreak = Math.max(bestStreak, streak);
    previousDay = day;
  }
  // Today does not count as missed until it has ended.
  return { currentStreak: hasMissedDay(previousDay, getEpochDay(today), pauses) ? 0 : streak, bestStreak };
}
