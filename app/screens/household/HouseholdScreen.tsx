import type { ReactNode } from 'react';
import { OCCUPANTS } from '@/components/safety/occupants';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updateSettings } from '@/store/settings';
import type { Occupant } from '@/types/safety';
import { OccupantRow } from './OccupantRow';

export function HouseholdScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const selectedOccupants = useAppSelector((state) => state.settings.occupants);
  const isSelected = (occupant: Occupant) => selectedOccupants.includes(occupant);

  function toggleOccupant(toggledOccupant: Occupant): void {
    const occupants = OCCUPANTS.filter((occupant) =>
      occupant === toggledOccupant ? !isSelected(occupant) : isSelected(occupant),
    );
    void dispatch(updateSettings({ occupants }));
  }

  return (
    <Screen header={<StackHeader title="Pets and children" />}>
      <Text role="heading" variant="title">
        Who lives with you?
      </Text>
      <Text color="textMuted">
        Safety results start with notes for them, and recipes suggest what to leave out.
      </Text>
      <ListCard>
        {OCCUPANTS.map((occupant) => (
          <OccupantRow
            key={occupant}
            occupant={occupant}
            isSelected={isSelected(occupant)}
            onToggle={() => toggleOccupant(occupant)}
          />
        ))}
      </ListCard>
      <Banner tone="primary" icon="shield-lock-outline" title="Saved as you tap, on this phone only" />
    </Screen>
  );
}
