import type { ProductLabel } from '@/types/safety';
import { collectIngredients, type LabelIngredient } from './collectIngredients';
import { findStatedProductTypes, selectProductTypeRule } from './detectProductType';
import { parseLabelText, type ParsedText } from './parseLabelText';
import type { ProductTypeRule } from './productTypes';
import { tokenizeLabel } from './tokenizeLabel';

interface LabelAnalysis {
  parsedText: ParsedText;
  ingredients: LabelIngredient[];
  productTypeRule: ProductTypeRule | null;
}

export function analyzeLabel({ labelText, productName = '' }: ProductLabel): LabelAnalysis {
  const parsedText = parseLabelText(labelText);
  const tokenizedName = tokenizeLabel(productName);
  const statedTypes = findStatedProductTypes(parsedText, tokenizedName);
  const ingredients = collectIngredients(parsedText, tokenizedName, statedTypes);
  return { parsedText, ingredients, productTypeRule: selectProductTypeRule(statedTypes, ingredients) };
}
