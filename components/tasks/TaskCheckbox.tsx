import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius } from '@/theme/layout';

const DIAMETER = 26;
const BORDER_WIDTH = 2;

/** The circle of a task row. The row carries the checkbox role. */
export function TaskCheckbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(isChecked ? 1 : 0.5);
  useEffect(
    () => scale.set(isChecked ? withSpring(1, { duration: 250, dampingRatio: 0.5 }) : 0.5),
    [isChecked, scale],
  );
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  if (!isChecked) return <View style={[styles.circle, styles.unchecked]} />;
  return (
    <Animated.View style={[styles.circle, styles.checked, animatedStyle]}>
      <Icon name="check-bold" color="onProgress" size={16} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  unchecked: { borderWidth: BORDER_WIDTH, borderColor: colors.controlBorder },
  checked: { backgroundColor: colors.progress },
}));
