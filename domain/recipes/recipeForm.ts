import { object, string, type AnyObjectSchema } from 'yup';
import { createLineSchema } from '@/domain/formSchemas';
import { MAX_AVOIDED_INGREDIENT_COUNT, MAX_LENGTH } from '@/domain/limits';
import { parseAvoidList } from '@/domain/safety/recipes/parseAvoidList';
import { normalizeLine } from '@/domain/text';
import type { Recipe, RecipeCategory } from '@/types/recipe';

/** Holds edits to the household's avoid list, not a copy of it, so that an open form follows the household. */
export interface RecipeFormValues {
  category: RecipeCategory;
  surface: string;
  /** Typed, but not yet added as a chip. */
  avoidText: string;
  addedNames: string[];
  removedNames: string[];
}

export type RecipeOptions = Pick<Recipe, 'category' | 'surface' | 'avoid'>;

export const initialRecipeFormValues: RecipeFormValues = {
  category: 'glass',
  surface: '',
  avoidText: '',
  addedNames: [],
  removedNames: [],
};

export function listChipNames(
  { addedNames, removedNames }: RecipeFormValues,
  householdNames: string[],
): string[] {
  return [...new Set([...householdNames.filter((name) => !removedNames.includes(name)), ...addedNames])];
}

export function addTypedNames(values: RecipeFormValues): RecipeFormValues {
  return {
    ...values,
    avoidText: '',
    addedNames: [...values.addedNames, ...parseAvoidList([values.avoidText])],
  };
}

export function removeChipName(values: RecipeFormValues, name: string): RecipeFormValues {
  return {
    ...values,
    addedNames: values.addedNames.filter((addedName) => addedName !== name),
    removedNames: [...values.removedNames, name],
  };
}

export function buildRecipeOptions(values: RecipeFormValues, householdNames: string[]): RecipeOptions {
  return {
    category: values.category,
    surface: normalizeLine(values.surface) || null,
    avoid: listChipNames(addTypedNames(values), householdNames),
  };
}

/** Validates the chips together with the typed text. */
export function findAvoidListError(values: RecipeFormValues, householdNames: string[]): string | undefined {
  const names = listChipNames(addTypedNames(values), householdNames);
  if (names.some((name) => name.length > MAX_LENGTH.avoidedIngredient)) {
    return `Use ${MAX_LENGTH.avoidedIngredient} characters or fewer for each, with commas between them.`;
  }
  if (names.length > MAX_AVOIDED_INGREDIENT_COUNT) {
    return `You can avoid up to ${MAX_AVOIDED_INGREDIENT_COUNT} ingredients.`;
  }
  return undefined;
}

export function createRecipeFormSchema(householdNames: string[]): AnyObjectSchema {
  return object({
    surface: createLineSchema(MAX_LENGTH.recipeSurface),
    avoidText: string().test((avoidText = '', { parent, createError }) => {
      const message = findAvoidListError({ ...parent, avoidText }, householdNames);
      return message ? createError({ message }) : true;
    }),
  });
}
