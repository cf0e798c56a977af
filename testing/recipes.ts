import type { Recipe, RecipeContent } from '@/types/recipe';
import { now } from './time';

export function buildRecipeContent(
  ingredientNames: string[],
  overrides: Partial<RecipeContent> = {},
): RecipeContent {
  return {
    title: 'Test recipe',
    ingredients: ingredientNames.map((name) => ({ name, amount: '1 tbsp' })),
    steps: ['Stir everything in a bowl.'],
    tips: [],
    warnings: [],
    ...overrides,
  };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    ...buildRecipeContent(['Water', 'Dish soap']),
    id: 'recipe-1',
    category: 'glass',
    surface: null,
    avoid: [],
    createdAt: now.timestamp,
    ...overrides,
  };
}
