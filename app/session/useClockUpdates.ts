import { useEffect } from 'react';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useAppDispatch } from '@/hooks/useStore';
import { setClock } from '@/store/clock';

const MINUTE_MS = 60_000;

/** Advances `state.clock` at the start of each minute, and when the app returns to the foreground. */
export function useClockUpdates(): void {
  const dispatch = useAppDispatch();
  useForegroundEffect(() => dispatch(setClock(Date.now())));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateClock(): void {
      dispatch(setClock(Date.now()));
      timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    updateClock();
    return () => clearTimeout(timer);
  }, [dispatch]);
}
