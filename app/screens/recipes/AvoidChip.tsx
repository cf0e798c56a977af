import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';

export function AvoidChip({ name, onRemove }: { name: string; onRemove: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.target}>
      <View style={styles.pill}>
        <Text variant="label" color="primary">
          {name}
        </Text>
        <Icon name="close" color="primary" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primarySurface,
  },
}));
