import { getEpochDay } from '@/domain/calendar/isoDate';
import type { IsoDate } from '@/types/calendar';

export function describeLastCleaned(lastCleanedDate: IsoDate | null, today: IsoDate): string {
  if (lastCleanedDate === null) return 'No tasks done here yet';
  const dayCount = getEpochDay(today) - getEpochDay(lastCleanedDate);
  if (dayCount <= 0) return 'Cleaned today';
  if (dayCount === 1) return 'Cleaned yesterday';
  if (dayCount < 14) return `Cleaned ${dayCount} days ago`;
  if (dayCount < 61) return `Cleaned ${Math.floor(dayCount / 7)} weeks ago`;
  return dayCount <= 365 ? `Cleaned ${Math.floor(dayCount / 30)} months ago` : 'Cleaned over a year ago';
}
