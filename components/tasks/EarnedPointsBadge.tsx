import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { POINTS_BY_KIND } from '@/domain/points/points';
import { useMountAnimation } from '@/hooks/useMountAnimation';

/** "+5", which rises and fades once when it mounts. */
export function EarnedPointsBadge(): ReactNode {
  const progress = useMountAnimation(1400);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [{ translateY: -14 * progress.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.badge, animatedStyle]}>
      <Badge label={`+${POINTS_BY_KIND.task}`} tone="success" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', right: 0, pointerEvents: 'none' } });
