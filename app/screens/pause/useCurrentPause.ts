import { findPause } from '@/domain/routines/findPause';
import { useToday } from '@/hooks/useToday';
import { useListPausesQuery } from '@/store/pauses/pauseEndpoints';
import type { Pause } from '@/types/pause';

/** Returns the pause that covers today. */
export function useCurrentPause(): Pause | undefined {
  const { data: pauses = [] } = useListPausesQuery();
  return findPause(pauses, useToday());
}
