import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CalloutCard } from '@/components/ui/CalloutCard';
import { getCompletedChecklistPoints } from '@/domain/points/points';
import type { ChecklistWithTasks } from '@/types/checklist';

export function CompletionCard({ checklist }: { checklist: ChecklistWithTasks }): ReactNode {
  const navigation = useNavigation();
  return (
    <CalloutCard
      tone="success"
      overline={`+${getCompletedChecklistPoints(checklist)} points`}
      title="That’s all of them"
    >
      <Button
        label="Summary"
        accessibilityLabel={`Summary of ${checklist.title}`}
        icon="star-four-points"
        variant="success"
        isCompact
        onPress={() => navigation.navigate('Summary', { checklistId: checklist.id })}
      />
    </CalloutCard>
  );
}
