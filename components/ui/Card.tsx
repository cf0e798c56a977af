import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';

export function Card({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
