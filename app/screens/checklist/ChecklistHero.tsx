import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChecklistRing } from '@/components/checklists/ChecklistRing';
import { ChecklistThumbnail } from '@/components/checklists/ChecklistThumbnail';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { describeRemainingTime } from '@/domain/checklists/progress';
import { spacing } from '@/theme/layout';
import type { ChecklistWithTasks } from '@/types/checklist';

export function ChecklistHero({ checklist }: { checklist: ChecklistWithTasks }): ReactNode {
  return (
    <View style={styles.container}>
      <Hero>
        <View style={styles.row}>
          <ChecklistThumbnail checklist={checklist} size={60} />
          <View style={styles.text}>
            <Text role="heading" variant="subtitle" color="onHeader">
              {checklist.title}
            </Text>
            <Text variant="caption" color="onHeaderMuted">
              {describeRemainingTime(checklist.tasks)}
            </Text>
          </View>
          <ChecklistRing tasks={checklist.tasks} isOnNavy />
        </View>
      </Hero>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.md },
  text: { flex: 1 },
});
