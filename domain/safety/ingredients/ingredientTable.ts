import { ACIDS } from './acids';
import { ADDITIVES } from './additives';
import { ALKALIS } from './alkalis';
import { BLEACHES } from './bleaches';
import { DISINFECTANTS } from './disinfectants';
import { ESSENTIAL_OILS } from './essentialOils';
import { FRAGRANCES } from './fragrances';
import { LOW_CONCERN_INGREDIENTS } from './lowConcern';
import { SOLVENTS } from './solvents';
import { SURFACTANTS } from './surfactants';
import type { IngredientGroup } from './types';

export const INGREDIENT_TABLE: IngredientGroup[] = [
  ...ACIDS,
  ...ADDITIVES,
  ...ALKALIS,
  ...BLEACHES,
  ...DISINFECTANTS,
  ...ESSENTIAL_OILS,
  ...FRAGRANCES,
  ...LOW_CONCERN_INGREDIENTS,
  ...SOLVENTS,
  ...SURFACTANTS,
];
