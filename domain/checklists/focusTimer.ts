import type { Timestamp } from '@/types/calendar';

/** Holds timestamps instead of a count, so that it stays right while the app is in the background. */
interface FocusTimer {
  startedAt: Timestamp;
  pausedAt: Timestamp | null;
}

export function startTimer(now: Timestamp): FocusTimer {
  return { startedAt: now, pausedAt: null };
}

/** Pauses a running timer, or resumes a paused one. */
export function toggleTimer({ startedAt, pausedAt }: FocusTimer, now: Timestamp): FocusTimer {
  return pausedAt === null ? { startedAt, pausedAt: now } : startTimer(startedAt + now - pausedAt);
}

/** Negative once the estimate has passed. */
export function getRemainingSeconds(timer: FocusTimer, estMinutes: number, now: Timestamp): number {
  const elapsedMs = Math.max(0, (timer.pausedAt ?? now) - timer.startedAt);
  return estMinutes * 60 - Math.floor(elapsedMs / 1000);
}

/** Returns "2:05", or "+0:30" once the estimate has passed. */
export function formatCountdown(remainingSeconds: number): string {
  const seconds = Math.abs(remainingSeconds);
  const sign = remainingSeconds < 0 ? '+' : '';
  return `${sign}${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
