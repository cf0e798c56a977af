import type { ReactNode } from 'react';

export function RecipeDetailScreen(): ReactNode {
  return null;
}
