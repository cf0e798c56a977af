import type { ProductLabel, SavedProduct } from '@/types/safety';
import { listLabelFamilies } from './mixtures/labelFamilies';
import type { Family } from './mixtures/substances/substance';
import { UNSAFE_MIXTURES } from './mixtures/unsafeMixtures';
import { toProductLabel } from './productCheck';

export interface ProductConflict {
  product: SavedProduct;
  harm: string;
}

/** Keyed by the serialized label, so an entry is never stale. */
const familiesCache = new Map<string, Family[]>();

/** Analyzes each distinct `label` once, in a task of its own, so that a long history doesn't block input. */
async function loadLabelFamilies(label: ProductLabel): Promise<Family[]> {
  const cacheKey = JSON.stringify(label);
  const cachedFamilies = familiesCache.get(cacheKey);
  if (cachedFamilies) return cachedFamilies;

  await new Promise((resolve) => setTimeout(resolve, 0));
  const families = listLabelFamilies(label);
  familiesCache.set(cacheKey, families);
  return families;
}

/** Omits the rows that would name nearly every product, and those that need a sealed container. */
function listConflictingFamilies(families: Family[]): { family: Family; harm: string }[] {
  return UNSAFE_MIXTURES.flatMap(({ first, second, harm, exception }) => {
    if (second === 'anyOther' || exception === 'notSealed') return [];
    const conflicts = [];
    if (families.includes(first)) conflicts.push({ family: second, harm });
    if (families.includes(second)) conflicts.push({ family: first, harm });
    return conflicts;
  });
}

/** Yields the saved products that `label`'s product must never be mixed with, each with the worst harm. */
export async function* findProductConflicts(
  label: ProductLabel,
  savedProducts: SavedProduct[],
): AsyncGenerator<ProductConflict> {
  const conflictingFamilies = listConflictingFamilies(listLabelFamilies(label));
  if (conflictingFamilies.length === 0) return;

  for (const product of savedProducts) {
    const savedFamilies = await loadLabelFamilies(toProductLabel(product));
    const match = conflictingFamilies.find(({ family }) => savedFamilies.includes(family));
    if (match) yield { product, harm: match.harm };
  }
}
