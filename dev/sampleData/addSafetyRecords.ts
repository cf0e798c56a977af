import { RECIPE_CATEGORIES } from '@/domain/recipes/categories';
import { assessLabel } from '@/domain/safety/assessLabel';
import { mergeAssessments } from '@/domain/safety/mergeAssessments';
import { buildProductCheckOutput } from '@/server/dev/fakeModel/productCheckOutput';
import { buildRecipeOutput } from '@/server/dev/fakeModel/recipeOutput';
import type { Generator } from './generator';
import { getCyclicItem } from './random';

const SAMPLE_PRODUCTS = [
  { productName: 'Thick bleach', labelText: 'Ingredients: Water, Sodium hypochlorite 4.5%, Perfume.' },
  { productName: 'Unscented dish soap', labelText: 'Ingredients: Water, Decyl glucoside, Glycerin.' },
  { productName: 'Glass cleaner', labelText: 'Ingredients: Water, Isopropyl alcohol, Ammonia 0.5%.' },
  { productName: 'Pine floor cleaner', labelText: 'Ingredients: Water, Pine oil 15%, Soap, Colourant.' },
];

export function addProductChecks({ records, random, getTime }: Generator, count: number): void {
  const checks = SAMPLE_PRODUCTS.map((label) => ({
    ...label,
    ...mergeAssessments(buildProductCheckOutput(label, 'valid'), assessLabel(label)),
  }));
  for (let index = 0; index < count; index += 1) {
    const createdAt = getTime(index / count).timestamp;
    records.productChecks.push({ ...getCyclicItem(checks, index), id: random.createId(), createdAt });
  }
}

export function addRecipes({ records, random, getTime }: Generator, count: number): void {
  for (let index = 0; index < count; index += 1) {
    const request = { category: getCyclicItem(RECIPE_CATEGORIES, index), avoid: [] };
    const createdAt = getTime(index / count).timestamp;
    records.recipes.push({
      ...request,
      ...buildRecipeOutput(request, 'valid'),
      id: random.createId(),
      surface: null,
      createdAt,
    });
  }
}
