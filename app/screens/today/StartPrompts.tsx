import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useStartQuickResetMutation } from '@/store/checklists/checklistEndpoints';
import { spacing } from '@/theme/layout';
import { RoomSuggestion } from './RoomSuggestion';

export function StartPrompts(): ReactNode {
  const navigation = useNavigation();
  const [startQuickReset] = useStartQuickResetMutation();

  async function openQuickReset(): Promise<void> {
    const { data: checklistId } = await startQuickReset();
    if (checklistId) navigation.navigate('Checklist', { checklistId });
  }

  return (
    <Card style={styles.card}>
      <RoomIllustration height={176} />
      <View style={styles.content}>
        <Text role="heading" variant="heading">
          Not sure where to start?
        </Text>
        <Text color="textMuted">Pick one. Ten minutes is plenty.</Text>
        <ListRow
          title="Scan the messiest room"
          caption="One photo, one short list"
          leading={<IconTile icon="camera-outline" />}
          onPress={() => navigation.navigate('Tabs', { screen: 'Scan', params: { segment: 'room' } })}
        />
        <Divider />
        <ListRow
          title="Do a 10-minute reset"
          caption="No photo needed"
          leading={<IconTile icon="timer-outline" tone="success" />}
          onPress={() => void openQuickReset()}
        />
        <Divider />
        <ListRow
          title="Start a routine"
          caption="Pick a ready-made one or your own"
          leading={<IconTile icon="repeat" tone="accent" />}
          onPress={() => navigation.navigate('Tabs', { screen: 'Plan', params: { segment: 'routines' } })}
        />
        <RoomSuggestion />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
