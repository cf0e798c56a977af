import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentToast, useShowToast } from '@/context/ToastContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, size, spacing } from '@/theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 88;

export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  if (!toast) return null;
  const { message, action } = toast;

  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(160)}
        style={[styles.toast, !action && styles.inert]}
      >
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
