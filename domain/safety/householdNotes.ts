import type { Occupant, ProductLabel } from '@/types/safety';
import { OCCUPANT_NOTES } from './ingredients/occupantNotes';
import type { LabelIngredient } from './labels/collectIngredients';
import { listLabelIngredients } from './labels/listLabelIngredients';

const MAX_NOTE_COUNT = 2;

interface HouseholdNotes {
  occupant: Occupant;
  notes: string[];
}

/** A trace of strong acid or alkali only adjusts the pH, and warrants no note about burns. */
function isPhAdjuster({ family, childRating }: LabelIngredient): boolean {
  return (family === 'strongAcid' || family === 'strongAlkali') && childRating !== 'avoid';
}

/** Returns the most serious notes on `label` for each of `occupants`, and omits an occupant with none. */
export function getHouseholdNotes(label: ProductLabel, occupants: Occupant[]): HouseholdNotes[] {
  const { ingredients, productType } = listLabelIngredients(label);
  const families = ingredients.filter((ingredient) => !isPhAdjuster(ingredient)).map(({ family }) => family);
  const productTriggers = new Set([...families, productType]);

  return occupants
    .map((occupant) => ({
      occupant,
      notes: OCCUPANT_NOTES[occupant]
        .filter(({ triggers }) => triggers.some((trigger) => productTriggers.has(trigger)))
        .slice(0, MAX_NOTE_COUNT)
        .map((note) => note.text),
    }))
    .filter(({ notes }) => notes.length > 0);
}
