import type { IngredientFamily } from '@/domain/safety/ingredients/types';
import { listLabelIngredients } from '@/domain/safety/labels/listLabelIngredients';
import type { ProductType } from '@/domain/safety/labels/productTypes';
import type { ProductLabel } from '@/types/safety';
import type { Family } from './substances/substance';

const FAMILIES_BY_INGREDIENT_FAMILY: Partial<Record<IngredientFamily, Family[]>> = {
  acid: ['acid'],
  alcohol: ['alcohol'],
  ammonia: ['ammonia'],
  chlorineBleach: ['chlorineBleach'],
  oxygenBleach: ['peroxide'],
  peroxide: ['peroxide'],
  strongAcid: ['strongAcid', 'acid'],
  strongAlkali: ['strongAlkali'],
};

const FAMILIES_BY_PRODUCT_TYPE: Partial<Record<ProductType, Family[]>> = {
  descaler: ['acid'],
  drainOpener: ['drainOpener'],
  ovenCleaner: ['strongAlkali'],
  rustRemover: ['acid'],
  toiletCleaner: ['toiletCleaner'],
};

function getIngredientFamilies(name: string, family: IngredientFamily): Family[] {
  return name === 'acetic acid' ? ['vinegar', 'acid'] : (FAMILIES_BY_INGREDIENT_FAMILY[family] ?? []);
}

/** Returns the families of the mixture table that a product belongs to, by its ingredients or its type. */
export function listLabelFamilies(label: ProductLabel): Family[] {
  const { ingredients, productType } = listLabelIngredients(label);
  const ingredientFamilies = ingredients
    // A trace of alkali only adjusts the pH, as in dish soap.
    .filter(({ family, percent }) => family !== 'strongAlkali' || percent > 0)
    .flatMap(({ name, family }) => getIngredientFamilies(name, family));
  const productTypeFamilies = productType ? (FAMILIES_BY_PRODUCT_TYPE[productType] ?? []) : [];
  return [...ingredientFamilies, ...productTypeFamilies];
}
