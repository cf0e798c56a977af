import { INGREDIENT_TABLE } from '@/domain/safety/ingredients/ingredientTable';
import type { IngredientEntry, IngredientFamily } from '@/domain/safety/ingredients/types';
import { isSafeForBoth } from '@/domain/safety/ratings';

import { createPhraseMatcher, type PhraseMatch, type PhraseRow } from './createPhraseMatcher';
import { removeNegatedMatches } from './removeNegatedMatches';
import type { TokenizedText } from './tokenizeLabel';
import { FATTY_CHAIN_PREFIX } from './vocabulary';

export type IngredientMention = PhraseMatch<IngredientEntry>;

/** Families whose names also occur inside the systematic names of unrelated compounds. */
const PARENT_COMPOUND_FAMILIES: IngredientFamily[] = [
  'acid',
  'alcohol',
  'hydrocarbon',
  'phenolic',
  'propellant',
  'solvent',
  'strongAcid',
];
const DERIVATIVE_CONTEXT_LENGTH = 50;
const DERIVATIVE_PREFIX = /(?:[a-z)]-\d{1,2}-|\])$/i;
const DERIVATIVE_SUFFIX =
  /^(?:,? (?:\S+ )?(?:esters?|derivs|derivatives|[a-z]+ium salts?)\b| (?:[a-z]+yl )?(?:ether|sul(?:f|ph)onate)\b|, \d[\d,]*-\S+-(?:[,\s]|$))/i;

export function getIngredientRows(): PhraseRow<IngredientEntry>[] {
  return INGREDIENT_TABLE.flatMap((group) =>
    group.rows.map((phrases) => ({
      phrases,
      value: { name: phrases.replace(/\|.*/, ''), group },
      // An unknown word must not become Safe by its ending alone.
      wildcardPattern: isSafeForBoth(group) ? FATTY_CHAIN_PREFIX : undefined,
    })),
  );
}

const matchIngredients = createPhraseMatcher(getIngredientRows);

/** Detects names such as "sulfuric acid, monododecyl ester", which is a detergent and not an acid. */
function isPartOfDerivative(text: string, { value, start, end }: IngredientMention): boolean {
  return (
    PARENT_COMPOUND_FAMILIES.includes(value.group.family) &&
    (DERIVATIVE_PREFIX.test(text.slice(Math.max(start - DERIVATIVE_CONTEXT_LENGTH, 0), start)) ||
      DERIVATIVE_SUFFIX.test(text.slice(end, end + DERIVATIVE_CONTEXT_LENGTH)))
  );
}

/** Returns the table names that occur anywhere in the text as contents of the product. */
export function findIngredientMentions({ text, tokens }: TokenizedText): IngredientMention[] {
  return removeNegatedMatches(text, matchIngredients(tokens)).filter(
    (mention) => !isPartOfDerivative(text, mention),
  );
}
