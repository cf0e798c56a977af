import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors, type ColorName } from '@/theme/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  size: number;
  strokeWidth: number;
  trackColor?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  size,
  strokeWidth,
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const animatedFraction = useSharedValue(fraction);
  useEffect(() => animatedFraction.set(withTiming(fraction)), [animatedFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.arcs}>
        <Circle {...circle} stroke={colors[trackColor]} />
        <AnimatedCircle
          {...circle}
          stroke={colors.progress}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={arcProps}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
