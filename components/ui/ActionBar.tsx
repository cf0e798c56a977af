import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/layout';

/** Holds a pushed screen's main action at the bottom, and above the keyboard. */
export function ActionBar({ isOnNavy, children }: PropsWithChildren<{ isOnNavy?: boolean }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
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
