import type { ReactNode } from 'react';
import { iconByOccupant, labelByOccupant } from '@/components/safety/occupants';
import { TaskCheckbox } from '@/components/tasks/TaskCheckbox';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import type { Occupant } from '@/types/safety';

const riskByOccupant: Record<Occupant, string> = {
  cat: 'Licks residue off its paws',
  dog: 'Chews pods and bottles',
  bird: 'Very sensitive to fumes',
  fish: 'Sprays drift into the tank',
  youngChild: 'Under six, and tastes everything',
};

interface OccupantRowProps {
  occupant: Occupant;
  isSelected: boolean;
  onToggle: () => void;
}

export function OccupantRow({ occupant, isSelected, onToggle }: OccupantRowProps): ReactNode {
  const label = labelByOccupant[occupant];
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isSelected} onPress={onToggle}>
      <ListRow
        title={label}
        caption={riskByOccupant[occupant]}
        leading={<IconTile icon={iconByOccupant[occupant]} tone="warning" />}
        trailing={<TaskCheckbox isChecked={isSelected} />}
      />
    </Touchable>
  );
}
