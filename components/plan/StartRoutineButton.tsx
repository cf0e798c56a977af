import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Routine } from '@/types/routine';
import { useOpenRoutine } from '@/hooks/useOpenRoutine';

/** Above this scale, a text label leaves too little width for the routine's name. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface StartRoutineButtonProps {
  routine: Routine;
  /** True when the routine has a run today, which the button reopens. */
  isStarted?: boolean;
}

export function StartRoutineButton({ routine, isStarted }: StartRoutineButtonProps): ReactNode {
  const openRoutine = useOpenRoutine();
  const { fontScale } = useWindowDimensions();
  const label = isStarted ? 'Open' : 'Start';
  const accessibilityLabel = `${label} ${routine.name}`;

  if (fontScale > MAX_LABEL_FONT_SCALE) {
    return (
      <IconButton
        icon="play-circle"
        label={accessibilityLabel}
        color="primary"
        onPress={() => void openRoutine(routine.id)}
      />
    );
  }
  return (
    <Button
      label={label}
      accessibilityLabel={accessibilityLabel}
      variant="secondary"
      isCompact
      onPress={() => openRoutine(routine.id)}
    />
  );
}
