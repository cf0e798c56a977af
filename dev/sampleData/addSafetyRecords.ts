import { RECIPE_CATEGORIES } from '@/domain/recipes/categories';
import { assessLabel } from '@/domain/safety/assessLabel';
import { mergeAssessments } from '@/domain/safety/mergeAssessments';
import { buildProductCheckOutput } from '@/server/dev/fakeModel/productCheckOutput';
import { buildRecipeOutput } from '@/server/dev/fakeModel/recipeOutput';
import type { ProductLabel } from '@/types/safety';
import type { Generator } from './generator';
import { getCyclicItem } from './random';

const SAMPLE_PRODUCTS = [
  { productName: 'Thick bleach', labelText: 'Ingredients: Water, Sodium hypochlorite 4.5%, Perfume.' },
  { productName: 'Unscented dish soap', labelText: 'Ingredients: Water, Decyl glucoside, Glycerin.' },
  { productName: 'Glass cleaner', labelText: 'Ingredients: Water, Isopropyl alcohol, Ammonia 0.5%.' },
  { productName: 'Pine floor cleaner', labelText: 'Ingredients: Water, Pine oil 15%, Soap, Colourant.' },
];

const DIRECTIONS = `Directions: Apply to the surface, leave for five minutes and wipe with a damp cloth. Rinse
surfaces that touch food. Test on a hidden area first. Store upright in the original container.`;

/** Every label is distinct, so that no cache hides the cost of a long history. */
function createLabel(index: number): Required<ProductLabel> {
  const { productName, labelText } = getCyclicItem(SAMPLE_PRODUCTS, index);
  return {
    productName: index < SAMPLE_PRODUCTS.length ? productName : `${productName} ${index}`,
    labelText: `${labelText}\n${DIRECTIONS} Batch ${index + 1}.`,
  };
}

export function addProductChecks({ records, random, getTime }: Generator, count: number): void {
  for (let index = 0; index < count; index += 1) {
    const label = createLabel(index);
    records.productChecks.push({
      ...label,
      ...mergeAssessments(buildProductCheckOutput(label, 'valid'), assessLabel(label)),
      id: random.createId(),
      createdAt: getTime(index / count).timestamp,
    });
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
