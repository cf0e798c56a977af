import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useOpenRoutine } from '@/hooks/useOpenRoutine';
import type { Routine } from '@/types/routine';

interface StartRoutineButtonProps {
  routine: Routine;
  /** True when the routine has a run today, which the button reopens. */
  isStarted?: boolean;
}

export function StartRoutineButton({ routine, isStarted }: StartRoutineButtonProps): ReactNode {
  const openRoutine = useOpenRoutine();
  const label = isStarted ? 'Open' : 'Start';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${routine.name}`}
      variant="secondary"
      isCompact
      onPress={() => openRoutine(routine.id)}
    />
  );
}
