import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssigneeAvatar } from '@/components/members/AssigneeAvatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinCaption } from '@/domain/text';
import { spacing } from '@/theme/layout';
import type { TaskContent } from '@/types/checklist';

export function RoutineTaskRow({ task, onPress }: { task: TaskContent; onPress: () => void }): ReactNode {
  const minutesLabel = `${task.estMinutes} min`;
  return (
    <Touchable
      aria-label={`Edit ${task.title}`}
      accessibilityHint={joinCaption(minutesLabel, task.detail)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="rowTitle">{task.title}</Text>
        {task.detail ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {task.detail}
          </Text>
        ) : null}
      </View>
      {task.memberId && <AssigneeAvatar memberId={task.memberId} />}
      <Text variant="caption" color="textMuted">
        {minutesLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  text: { flex: 1, gap: 1 },
});
