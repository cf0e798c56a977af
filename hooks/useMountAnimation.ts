import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/**
 * Returns a value that animates from 0 to 1 on mount. Reanimated's `entering` presets are not used,
 * because they discard layout changes that happen while they run.
 */
export function useMountAnimation(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.quad) })),
    [progress, durationMs],
  );
  return progress;
}
