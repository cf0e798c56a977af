import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SignInButtonProps } from '@/services/device/platformAuth';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, size, spacing } from '@/theme/layout';
import type { ReactNode } from 'react';

export function FakeAppleButton({ onPress }: SignInButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="apple" color="surface" />
      <Text variant="rowTitle" color="surface" isCentered>
        Continue with Apple
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
}));
