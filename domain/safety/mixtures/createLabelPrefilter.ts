import { getIngredientRows } from '@/domain/safety/labels/findIngredientMentions';
import { PRODUCT_TYPE_RULES } from '@/domain/safety/labels/productTypes';
import { foldSpelling } from '@/domain/safety/labels/tokenizeLabel';
import { isSafeForBoth } from '@/domain/safety/ratings';
import type { ProductLabel } from '@/types/safety';
import { getIngredientFamilies, getProductTypeFamilies } from './labelFamilies';
import type { Family } from './substances/substance';

/** From this length, the label parser accepts one wrong letter in the name of a hazardous ingredient. */
const MIN_MISSPELLED_LENGTH = 11;

/** Removes every difference that the label parser ignores: case, separators, accents and OCR confusions. */
function foldText(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[-\u00ad] ?\r?\n ?/g, '');
  const letters = words.replace(/0/g, 'o').replace(/1/g, 'i').replace(/5/g, 's');
  return foldSpelling(letters).replace(/[^a-z0-9]+/g, '');
}

/** One wrong letter leaves one half of a keyword intact. */
function splitLongKeyword(keyword: string): string[] {
  if (keyword.length < MIN_MISSPELLED_LENGTH) return [keyword];
  const middleIndex = Math.floor(keyword.length / 2);
  return [keyword.slice(0, middleIndex), keyword.slice(middleIndex)];
}

function listKeywords(families: Family[]): string[] {
  const isRequested = (family: Family): boolean => families.includes(family);
  const ingredientKeywords = getIngredientRows()
    .filter(({ value }) => getIngredientFamilies(value.name, value.group.family).some(isRequested))
    .flatMap(({ phrases, value }) => {
      const keywords = phrases.split('|').map(foldText);
      return isSafeForBoth(value.group) ? keywords : keywords.flatMap(splitLongKeyword);
    });
  const productTypeKeywords = PRODUCT_TYPE_RULES.filter(({ type }) =>
    getProductTypeFamilies(type).some(isRequested),
  )
    .flatMap(({ phrases, nameKeywords }) => `${phrases}|${nameKeywords}`.split('|'))
    .map(foldText);
  return [...new Set([...ingredientKeywords, ...productTypeKeywords])];
}

/** Returns a substring test, far cheaper than parsing, that is false for a label with none of `families`. */
export function createLabelPrefilter(families: Family[]): (label: ProductLabel) => boolean {
  const keywords = listKeywords(families);
  return ({ labelText, productName = '' }) => {
    const text = foldText(`${productName} ${labelText}`);
    return keywords.some((keyword) => text.includes(keyword));
  };
}
