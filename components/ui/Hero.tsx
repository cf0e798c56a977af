import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';

const OVERSCROLL_HEIGHT = 600;

/** The navy block at the top of a screen's scrolling content. */
export function Hero({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.overscroll} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
}));
