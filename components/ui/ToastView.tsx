import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShowToast, useToastState, type Toast } from '@/context/ToastContext';
import { useMountAnimation } from '@/hooks/useMountAnimation';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, size, spacing } from '@/theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar, or the button at the bottom of a sheet. */
const MIN_BOTTOM_OFFSET = 64;

function ToastCard({ message, action }: Toast): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const progress = useMountAnimation(160);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View role="status" style={[styles.toast, !action && styles.inert, animatedStyle]}>
      <Text variant="label" color="onHeader" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        >
          <Text variant="label" color="onHeaderLink">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, actionBarHeight } = useToastState();
  if (!toast) return null;
  const bottom = Math.max(actionBarHeight, insets.bottom + MIN_BOTTOM_OFFSET) + spacing.sm;

  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <ToastCard {...toast} />
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', left: spacing.screen, right: spacing.screen, pointerEvents: 'box-none' },
  toast: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.headerTrack,
    backgroundColor: colors.headerSurface,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
