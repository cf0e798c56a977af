import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssigneeAvatar } from '@/components/members/AssigneeAvatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinCaption } from '@/domain/text';
import { useMemberName } from '@/hooks/useMemberName';
import { spacing } from '@/theme/layout';
import type { Task } from '@/types/checklist';
import { EarnedPointsBadge } from './EarnedPointsBadge';
import { TaskCheckbox } from './TaskCheckbox';

interface TaskRowProps {
  task: Task;
  onToggle: (task: Task) => unknown;
  /** With it, the text shows the detail and opens the editor. Without it, the whole row toggles. */
  onEdit?: (task: Task) => void;
}

export const TaskRow = memo(function TaskRow({ task, onToggle, onEdit }: TaskRowProps): ReactNode {
  const [wasToggled, setWasToggled] = useState(false);
  const assigneeName = useMemberName(task.memberId);
  const caption = joinCaption(`${task.estMinutes} min`, assigneeName, onEdit && !task.done && task.detail);

  const description = (
    <View style={styles.text}>
      <Text variant="rowTitle" color={task.done ? 'textMuted' : 'text'} style={task.done && styles.doneTitle}>
        {task.title}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        accessibilityHint={caption}
        onPress={() => {
          setWasToggled(true);
          onToggle(task);
        }}
        style={[styles.toggle, !onEdit && styles.fill]}
      >
        <View style={styles.checkbox}>
          <TaskCheckbox isChecked={task.done} />
        </View>
        {!onEdit && description}
      </Touchable>
      {onEdit && (
        <Touchable
          aria-label={`Edit ${task.title}`}
          onPress={() => onEdit(task)}
          style={[styles.row, styles.fill]}
        >
          {description}
        </Touchable>
      )}
      <AssigneeAvatar memberId={task.memberId} />
      {wasToggled && task.done && <EarnedPointsBadge />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  toggle: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
  checkbox: { paddingHorizontal: spacing.md },
  text: { flex: 1, gap: 1, paddingVertical: spacing.md },
  doneTitle: { textDecorationLine: 'line-through' },
});
