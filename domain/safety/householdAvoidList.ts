import type { Occupant } from '@/types/safety';

/** docs/safety.md lists the source of each entry. */
const AVOID_LIST_BY_OCCUPANT: Record<Occupant, string[]> = {
  cat: ['essential oils'],
  dog: ['essential oils'],
  bird: ['bleach', 'ammonia', 'fragrance'],
  fish: ['bleach'],
  youngChild: ['rubbing alcohol', 'essential oils'],
};

/** Returns the ingredients that the recipe form starts by avoiding. */
export function getHouseholdAvoidList(occupants: Occupant[]): string[] {
  return [...new Set(occupants.flatMap((occupant) => AVOID_LIST_BY_OCCUPANT[occupant]))];
}
