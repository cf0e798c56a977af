import type { Rating } from '@/types/safety';

export const labelByRating: Record<Rating, string> = { safe: 'Safe', caution: 'Caution', avoid: 'Avoid' };
