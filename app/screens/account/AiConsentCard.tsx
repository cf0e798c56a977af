import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/ToastContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updateSettings } from '@/store/settings';
import { spacing } from '@/theme/layout';

export function AiConsentCard(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const hasAiConsent = useAppSelector((state) => state.settings.hasAiConsent);

  async function withdrawConsent(): Promise<void> {
    const wasSaved = await dispatch(updateSettings({ hasAiConsent: false }));
    if (wasSaved) showToast({ message: 'Consent withdrawn.' });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          AI processing
        </Text>
        {hasAiConsent ? (
          <Badge label="Allowed" tone="success" icon="check" />
        ) : (
          <Badge label="Off" tone="primary" icon="minus-circle-outline" />
        )}
      </View>
      <Text color="textMuted">
        A third-party AI provider gets only what you submit: a room photo with its name and your time, a
        product’s name and label text, or your recipe choices. It may hold them under its own terms.
      </Text>
      {hasAiConsent ? (
        <Button label="Withdraw consent" variant="secondary" isCompact onPress={withdrawConsent} />
      ) : (
        <Text variant="label">We’ll ask you before anything is sent.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
