import type { ProductLabel } from '@/types/safety';
import { analyzeLabel } from './analyzeLabel';
import type { LabelIngredient } from './collectIngredients';
import type { ProductType } from './productTypes';

interface LabelContents {
  ingredients: LabelIngredient[];
  productType: ProductType | null;
}

/** Returns the table entries that the product contains, without "free of" and "do not mix with" mentions. */
export function listLabelIngredients(label: ProductLabel): LabelContents {
  const { ingredients, productTypeRule } = analyzeLabel(label);
  return { ingredients, productType: productTypeRule?.type ?? null };
}
