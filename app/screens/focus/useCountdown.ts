import { useEffect, useState } from 'react';
import { getRemainingSeconds, startTimer, toggleTimer } from '@/domain/checklists/focusTimer';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const POLL_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  isPaused: boolean;
  togglePause: () => void;
}

/** Counts down from `estMinutes`, starting on mount. */
export function useCountdown(estMinutes: number): Countdown {
  const [timer, setTimer] = useState(() => startTimer(Date.now()));
  const [remainingSeconds, setRemainingSeconds] = useState(estMinutes * 60);

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(timer, estMinutes, Date.now())),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [timer, estMinutes]);

  return {
    remainingSeconds,
    isPaused: timer.pausedAt !== null,
    togglePause: () => setTimer(toggleTimer(timer, Date.now())),
  };
}
