import { selectToday } from '@/store/clock';
import type { IsoDate } from '@/types/calendar';
import { useAppSelector } from './useStore';

/** Returns the current logical date, and renders again when it changes. */
export function useToday(): IsoDate {
  return useAppSelector(selectToday);
}
