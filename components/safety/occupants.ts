import type { IconName } from '@/components/ui/Icon';
import type { Occupant } from '@/types/safety';

/** In display order. */
export const OCCUPANTS: Occupant[] = ['cat', 'dog', 'bird', 'fish', 'youngChild'];

export const labelByOccupant: Record<Occupant, string> = {
  cat: 'Cat',
  dog: 'Dog',
  bird: 'Bird',
  fish: 'Fish',
  youngChild: 'Young child',
};

export const iconByOccupant: Record<Occupant, IconName> = {
  cat: 'cat',
  dog: 'dog',
  bird: 'bird',
  fish: 'fish',
  youngChild: 'baby-face-outline',
};
