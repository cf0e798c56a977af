import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { spacing } from '@/theme/layout';

/** Leaves room under the focused field for its error and a button. */
const KEYBOARD_CLEARANCE = 120;

interface ScrollContentProps {
  hero?: ReactNode;
  isAboveFooter?: boolean;
  children: ReactNode;
}

/** The scrolling part of a `Screen`, with the screen margins and a gap between its children. */
export function ScrollContent({ hero, isAboveFooter, children }: ScrollContentProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const paddingTop = hero ? spacing.lg : spacing.xs;
  const paddingBottom = isAboveFooter ? spacing.screen : bottomPadding;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {hero}
      <View style={[styles.content, { paddingTop, paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
