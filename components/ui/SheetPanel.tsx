import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOverlayVisible } from '@/context/OverlayContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useMountAnimation } from '@/hooks/useMountAnimation';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ENTER_DURATION_MS = 240;

export interface SheetPanelProps {
  title: string;
  /** Called for the close button, the backdrop, a downward swipe and Android's back button. */
  onClose: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The backdrop and panel of a sheet. Screens use it through `BottomSheet` or `FormSheet`. */
export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  useBackButton(onClose, useIsOverlayVisible());

  const { height } = useWindowDimensions();
  const progress = useMountAnimation(ENTER_DURATION_MS);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * height }] }));

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelStyle]}>
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: 10,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
}));
