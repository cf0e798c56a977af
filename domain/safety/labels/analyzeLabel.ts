import type { ProductLabel } from '@/types/safety';

import { collectIngredients, type LabelIngredient } from './collectIngredients';
import { findProductTypeRule } from './findProductTypeRule';
import { parseLabelText, type ParsedText } from './parseLabelText';
import type { ProductTypeRule } from './productTypes';
import { tokenizeLabel } from './tokenizeLabel';

export interface LabelAnalysis {
  parsedText: ParsedText;
  ingredients: LabelIngredient[];
  productTypeRule: ProductTypeRule | null;
}

export function analyzeLabel({ labelText, productName = '' }: ProductLabel): LabelAnalysis {
  const parsedText = parseLabelText(labelText);
  const tokenizedName = tokenizeLabel(productName);
  const ingredients = collectIngredients(parsedText, tokenizedName);
  return {
    parsedText,
    ingredients,
    productTypeRule: findProductTypeRule(parsedText, tokenizedName, ingredients),
  };
}
