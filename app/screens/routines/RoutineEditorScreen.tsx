import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { createRepeatRule } from '@/domain/routines/repeatRule';
import { useToday } from '@/hooks/useToday';
import { useGetRoutineQuery } from '@/store/routines/routineEndpoints';
import type { StackScreenProps } from '@/types/navigation';
import type { RoutineDraft } from '@/types/routine';
import { RoutineForm } from './RoutineForm';

function DraftEditor({ draft }: { draft: RoutineDraft }): ReactNode {
  const { name, tasks, repeatDays = [], intervalWeeks = 1, reminderTime = null } = draft;
  const rule = createRepeatRule({ repeatDays, intervalWeeks }, useToday());
  return <RoutineForm initialContent={{ ...rule, name, tasks, reminderTime }} />;
}

function SavedRoutineEditor({ routineId }: { routineId: string }): ReactNode {
  const navigation = useNavigation();
  const query = useGetRoutineQuery(routineId);
  if (query.currentData)
    return <RoutineForm key={routineId} routineId={routineId} initialContent={query.currentData} />;

  return (
    <Screen header={<StackHeader title="Edit routine" />}>
      {query.currentData === null ? (
        <EmptyState
          illustration="calendar"
          title="This routine was deleted"
          message="Its past checklists and points are still yours."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

export function RoutineEditorScreen({ route: { params } }: StackScreenProps<'RoutineEditor'>): ReactNode {
  return 'draft' in params ? (
    <DraftEditor draft={params.draft} />
  ) : (
    <SavedRoutineEditor routineId={params.routineId} />
  );
}
