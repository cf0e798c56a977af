import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { iconByOccupant, labelByOccupant } from '@/components/safety/occupants';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getHouseholdNotes } from '@/domain/safety/householdNotes';
import { toProductLabel } from '@/domain/safety/productCheck';
import { useAppSelector } from '@/hooks/useStore';
import type { ProductCheck } from '@/types/safety';

export function HouseholdNotes({ check }: { check: ProductCheck }): ReactNode {
  const navigation = useNavigation();
  const occupants = useAppSelector((state) => state.settings.occupants);
  const householdNotes = useMemo(
    () => getHouseholdNotes(toProductLabel(check), occupants),
    [check, occupants],
  );

  if (occupants.length === 0) {
    return (
      <ListCard>
        <ListRow
          title="Who lives with you?"
          caption="Get notes for your pets and children"
          leading={<IconTile icon="home-heart" />}
          onPress={() => navigation.navigate('Household')}
        />
      </ListCard>
    );
  }
  if (householdNotes.length === 0) return null;

  return (
    <ListCard>
      {householdNotes.map(({ occupant, notes }) => (
        <ListRow
          key={occupant}
          title={`For your ${labelByOccupant[occupant].toLowerCase()}`}
          caption={notes.join('\n')}
          leading={<IconTile icon={iconByOccupant[occupant]} tone="warning" />}
        />
      ))}
    </ListCard>
  );
}
