import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useColors, type ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, size, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const colorsByVariant = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primarySurface', content: 'primary' },
  outline: { background: 'surface', content: 'text' },
  text: { background: 'transparent', content: 'primary' },
  danger: { background: 'dangerSurface', content: 'danger' },
  success: { background: 'progress', content: 'onProgress' },
  primaryOnNavy: { background: 'onHeader', content: 'header' },
  secondaryOnNavy: { background: 'headerSurface', content: 'onHeader' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof colorsByVariant;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy = false,
  isDisabled,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { runAction, isRunning } = useExclusiveAction(() => !isBusy && onPress());
  const { background, content } = colorsByVariant[variant];
  const showsSpinner = isBusy || isRunning;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'outline' && styles.outline,
        { backgroundColor: colors[background] },
      ]}
    >
      {showsSpinner && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!showsSpinner && icon && <Icon name={icon} color={content} size={isCompact ? 18 : 22} />}
      <Text variant={isCompact ? 'label' : 'rowTitle'} color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touchTarget, gap: 6, paddingHorizontal: spacing.lg, borderRadius: radius.field },
  outline: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.pill },
}));
