import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetActionBarHeight } from '@/context/ToastContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/layout';

/** Holds a pushed screen's main action at the bottom, and above the keyboard. */
export function ActionBar({ isOnNavy, children }: PropsWithChildren<{ isOnNavy?: boolean }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setActionBarHeight = useSetActionBarHeight();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setActionBarHeight(height);
      return () => setActionBarHeight(0);
    }, [height, setActionBarHeight]),
  );

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, !isOnNavy && styles.surface, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
  surface: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
