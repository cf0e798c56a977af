import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { labelByRating } from '@/domain/safety/ratingLabels';
import type { Rating } from '@/types/safety';
import { appearanceByRating } from './ratingAppearance';

export function RatingBadge({ rating }: { rating: Rating }): ReactNode {
  return <Badge label={labelByRating[rating]} {...appearanceByRating[rating]} />;
}
