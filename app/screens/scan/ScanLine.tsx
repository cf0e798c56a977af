import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/theme/colors';

const GRADIENT_HEIGHT = 110;
const PASS_DURATION_MS = 2200;

/** A gradient that moves down the photo repeatedly. With Reduce Motion it stays out of view. */
export function ScanLine({ travelDistance }: { travelDistance: number }): ReactNode {
  const colors = useColors();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: PASS_DURATION_MS }), -1)), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (travelDistance + GRADIENT_HEIGHT) }],
  }));

  return (
    <Animated.View style={[styles.line, animatedStyle]}>
      <Svg width="100%" height={GRADIENT_HEIGHT} aria-hidden>
        <Defs>
          <LinearGradient id="scanGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.onHeaderLink} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.onHeaderLink} stopOpacity={0.75} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={GRADIENT_HEIGHT} fill="url(#scanGradient)" />
        <Rect y={GRADIENT_HEIGHT - 3} width="100%" height={3} fill={colors.onHeader} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: -GRADIENT_HEIGHT, left: 0, right: 0 },
});
