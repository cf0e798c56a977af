import { getEpochDay } from '@/domain/calendar/isoDate';
import type { IsoDate } from '@/types/calendar';

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

/** `activeDates` are the distinct logical dates with a task done, in ascending order. */
export function getStreaks(activeDates: IsoDate[], today: IsoDate): Streaks {
  let streak = 0;
  let bestStreak = 0;
  let previousDay = -Infinity;
  for (const day of activeDates.map(getEpochDay)) {
    streak = day - previousDay > 1 ? 1 : streak + 1;
    bestStreak = Math.max(bestStreak, streak);
    previousDay = day;
  }
  // Today does not count as missed until it has ended.
  return { currentStreak: getEpochDay(today) - previousDay > 1 ? 0 : streak, bestStreak };
}
