import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotIllustration, type SpotIllustrationName } from '@/components/illustrations/SpotIllustration';
import { spacing } from '@/theme/layout';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: SpotIllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <SpotIllustration name={illustration} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  action: { minWidth: 220, maxWidth: '100%', marginTop: spacing.sm },
});
