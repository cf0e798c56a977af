import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CalloutCard } from '@/components/ui/CalloutCard';
import type { Task } from '@/types/checklist';

export function UpNextCard({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  return (
    <CalloutCard tone="primary" overline={`Up next · ${task.estMinutes} min`} title={task.title}>
      <Button
        label="Start"
        accessibilityLabel={`Start ${task.title}`}
        icon="play"
        isCompact
        onPress={() => navigation.navigate('Focus', { checklistId: task.checklistId })}
      />
    </CalloutCard>
  );
}
