import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChecklistThumbnail } from '@/components/checklists/ChecklistThumbnail';
import { RoutineThumbnail } from '@/components/plan/RoutineThumbnail';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Text } from '@/components/ui/Text';
import { describeRemainingTime } from '@/domain/checklists/progress';
import { describeTasks } from '@/domain/routines/describeTasks';
import type { PlanTargets } from '@/storage/planQueries';
import { useGetPlanTargetsQuery } from '@/store/plan/planEndpoints';
import type { PlanEntry } from '@/types/plan';

export interface PlanTarget extends Pick<PlanEntry, 'kind' | 'refId'> {
  title: string;
}

interface PlanTargetSheetProps {
  onSelect: (target: PlanTarget) => void;
  onClose: () => void;
}

function TargetGroup({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </>
  );
}

export function PlanTargetSheet({ onSelect, onClose }: PlanTargetSheetProps): ReactNode {
  const navigation = useNavigation();
  const query = useGetPlanTargetsQuery();

  function openRoutines(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Plan', params: { segment: 'routines' } });
  }

  function renderTargets({ routines, checklists }: PlanTargets): ReactNode {
    if (routines.length === 0 && checklists.length === 0) {
      return (
        <EmptyState
          illustration="checklist"
          title="Nothing to plan yet"
          message="Routines and open checklists show here."
          action={{ label: 'Choose a routine', onPress: openRoutines }}
        />
      );
    }
    return (
      <>
        <TargetGroup title="Routines">
          {routines.map(({ id, name, tasks }) => (
            <ListRow
              key={id}
              title={name}
              caption={describeTasks(tasks)}
              leading={<RoutineThumbnail />}
              onPress={() => onSelect({ kind: 'routine', refId: id, title: name })}
            />
          ))}
        </TargetGroup>
        <TargetGroup title="Open checklists">
          {checklists.map((checklist) => (
            <ListRow
              key={checklist.id}
              title={checklist.title}
              caption={describeRemainingTime(checklist.tasks)}
              leading={<ChecklistThumbnail checklist={checklist} />}
              onPress={() => onSelect({ kind: 'checklist', refId: checklist.id, title: checklist.title })}
            />
          ))}
        </TargetGroup>
      </>
    );
  }

  return (
    <BottomSheet title="Add to your plan" onClose={onClose}>
      {query.data ? renderTargets(query.data) : <QueryPlaceholder query={query} />}
    </BottomSheet>
  );
}
