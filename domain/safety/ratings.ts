import type { Rating } from '@/types/safety';

const SEVERITY: Record<Rating, number> = { safe: 0, caution: 1, avoid: 2 };

export const SAFE_FOR_BOTH = { petRating: 'safe', childRating: 'safe' } as const;
export const CAUTION_FOR_BOTH = { petRating: 'caution', childRating: 'caution' } as const;
export const AVOID_FOR_BOTH = { petRating: 'avoid', childRating: 'avoid' } as const;

/** Returns 'safe' when `ratings` is empty. */
export function getStrictestRating(ratings: Rating[]): Rating {
  return ratings.reduce((first, second) => (SEVERITY[second] > SEVERITY[first] ? second : first), 'safe');
}

export function isSafeForBoth(ratings: { petRating: Rating; childRating: Rating }): boolean {
  return ratings.petRating === 'safe' && ratings.childRating === 'safe';
}

/** Returns a copy of `items` in descending severity. Equal ratings keep their order. */
export function sortWorstFirst<Item extends { rating: Rating }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => SEVERITY[second.rating] - SEVERITY[first.rating]);
}
