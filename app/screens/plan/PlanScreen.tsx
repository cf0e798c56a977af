import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RoutineList } from '@/app/screens/routines/RoutineList';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useToday } from '@/hooks/useToday';
import type { IsoDate } from '@/types/calendar';
import type { TabParamList } from '@/types/navigation';
import { AddToPlanSheet } from './AddToPlanSheet';
import { WeekPlan } from './WeekPlan';

const segmentOptions = [
  { value: 'week', label: 'Week' },
  { value: 'routines', label: 'Routines' },
] as const;

export function PlanScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Plan'>): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  // Null while today is selected, so that the selection follows when the day changes.
  const [otherDate, setOtherDate] = useState<IsoDate | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const segment = route.params?.segment ?? 'week';
  const selectedDate = otherDate ?? today;
  const selectDate = (date: IsoDate) => setOtherDate(date === today ? null : date);

  const weekActions = (
    <>
      {selectedDate !== today && (
        <Button
          label="Today"
          accessibilityLabel="Go to today"
          variant="outline"
          isCompact
          onPress={() => selectDate(today)}
        />
      )}
      <Button label="Add" icon="plus" isCompact onPress={() => setIsAdding(true)} />
    </>
  );
  const routineActions = (
    <Button
      label="New"
      accessibilityLabel="New routine"
      icon="plus"
      isCompact
      onPress={() => navigation.navigate('RoutineEditor', { draft: { name: '', tasks: [] } })}
    />
  );
  const header = (
    <TabHeader title="Plan" actions={segment === 'week' ? weekActions : routineActions}>
      <SegmentedControl
        options={segmentOptions}
        value={segment}
        onChange={(value) => tabNavigation.setParams({ segment: value })}
      />
    </TabHeader>
  );

  return (
    <ScreenFrame header={header}>
      {segment === 'week' ? (
        <WeekPlan selectedDate={selectedDate} onSelectDate={selectDate} onAdd={() => setIsAdding(true)} />
      ) : (
        <RoutineList />
      )}

      {isAdding && (
        <AddToPlanSheet
          initialDate={selectedDate > today ? selectedDate : today}
          onAdded={selectDate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ScreenFrame>
  );
}
