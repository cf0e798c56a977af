import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CalloutCard } from '@/components/ui/CalloutCard';
import type { Task } from '@/types/checklist';

/** Stays when the last task is ticked, so that the rows under it do not move. */
export function UpNextCard({ task }: { task: Task | undefined }): ReactNode {
  const navigation = useNavigation();
  if (!task)
    return <CalloutCard tone="success" overline="Nothing left" title="That’s everything. Well done." />;

  return (
    <CalloutCard tone="primary" overline={`Up next · ${task.estMinutes} min`} title={task.title}>
      <Button
        label="Start"
        accessibilityLabel={`Start ${task.title}`}
        icon="play"
        isCompact
        onPress={() => navigation.navigate('Checklist', { checklistId: task.checklistId })}
      />
    </CalloutCard>
  );
}
