import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, size, spacing } from '@/theme/layout';
import type { ChecklistWithTasks } from '@/types/checklist';

export function FocusHeader({ checklist: { title, tasks } }: { checklist: ChecklistWithTasks }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const doneCount = tasks.filter((task) => task.done).length;

  return (
    <>
      <View style={styles.row}>
        <IconButton icon="close" label="Leave focus mode" color="onHeader" onPress={navigation.goBack} />
        <View style={styles.title}>
          <Text variant="rowTitle" color="onHeader" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="rowTitle" color="onHeader" style={styles.position}>
            {` · ${Math.min(doneCount + 1, tasks.length)} of ${tasks.length}`}
          </Text>
        </View>
      </View>
      <View style={styles.segments}>
        {tasks.map((task, index) => (
          <View
            key={task.id}
            style={[styles.segment, index < doneCount && styles.done, index === doneCount && styles.current]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingVertical: spacing.xs },
  title: { flex: 1, flexDirection: 'row', justifyContent: 'center', marginRight: size.touchTarget },
  position: { flexShrink: 0 },
  segments: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.headerTrack },
  done: { backgroundColor: colors.progress },
  current: { backgroundColor: colors.onHeader },
}));
