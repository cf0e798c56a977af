import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { sumMinutes } from '@/domain/checklists/progress';
import { readyMadeRoutines } from '@/domain/routines/readyMadeRoutines';
import { describeRepeatRule } from '@/domain/routines/repeatRule';
import { joinCaption } from '@/domain/text';
import type { RoutineDraft } from '@/types/routine';

const rows = [
  { draft: readyMadeRoutines.kitchenClose, icon: 'silverware-fork-knife', tone: 'accent' },
  { draft: readyMadeRoutines.morningTidy, icon: 'weather-sunset-up', tone: 'warning' },
  { draft: readyMadeRoutines.bathroom, icon: 'shower', tone: 'primary' },
  { draft: readyMadeRoutines.weekendReset, icon: 'sofa-outline', tone: 'success' },
  { draft: readyMadeRoutines.linens, icon: 'bed-outline', tone: 'accent' },
  { draft: readyMadeRoutines.fridge, icon: 'fridge-outline', tone: 'primary' },
] as const;

export function ReadyMadeRoutines({ onOpenEditor }: { onOpenEditor?: () => void }): ReactNode {
  const navigation = useNavigation();
  const firstWeekday = useServices().locale.getFirstWeekday();

  function openEditor(draft: RoutineDraft): void {
    onOpenEditor?.();
    navigation.navigate('RoutineEditor', { draft });
  }

  return (
    <ListCard>
      {rows.map(({ draft, icon, tone }) => (
        <ListRow
          key={draft.name}
          title={draft.name}
          caption={joinCaption(describeRepeatRule(draft, firstWeekday), `${sumMinutes(draft.tasks)} min`)}
          leading={<IconTile icon={icon} tone={tone} />}
          onPress={() => openEditor(draft)}
        />
      ))}
    </ListCard>
  );
}
