import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';

export function RecipeWarnings({ warnings }: { warnings: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Warnings" style={styles.card}>
      <Icon name="alert" color="warning" />
      <View style={styles.list}>
        {warnings.map((warning, index) => (
          <Text key={index} variant="label" color="warning">
            {warning}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.warningSurface,
  },
  list: { flex: 1, justifyContent: 'center', gap: spacing.sm },
}));
