import type { IsoDate } from '@/types/calendar';
import type { Pause } from '@/types/pause';

/** Returns the pause that covers `date`. */
export function findPause(pauses: Pause[], date: IsoDate): Pause | undefined {
  return pauses.find((pause) => pause.startDate <= date && date <= pause.endDate);
}
