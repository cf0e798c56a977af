import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { labelByOccupant } from '@/components/safety/occupants';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/hooks/useStore';
import type { Occupant } from '@/types/safety';

/** Returns a caption such as "Cat, young child". */
function describeOccupants(occupants: Occupant[]): string {
  const [firstLabel, ...otherLabels] = occupants.map((occupant) => labelByOccupant[occupant]);
  if (!firstLabel) return 'Get safety notes for your home';
  return [firstLabel, ...otherLabels.map((label) => label.toLowerCase())].join(', ');
}

export function HouseholdRow(): ReactNode {
  const navigation = useNavigation();
  const occupants = useAppSelector((state) => state.settings.occupants);
  return (
    <ListRow
      title="Pets and children"
      caption={describeOccupants(occupants)}
      leading={<IconTile icon="paw" tone="warning" />}
      onPress={() => navigation.navigate('Household')}
    />
  );
}
