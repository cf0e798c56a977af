import type { RecipeCategory } from '@/types/recipe';

export const RECIPE_CATEGORIES: RecipeCategory[] = [
  'glass',
  'bathroom',
  'kitchen',
  'deodorizing',
  'floors',
  'laundry',
  'other',
];
