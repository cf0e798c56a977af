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
/** A substituent or polymer before the name: "methyl-2-", "[(ethylphenyl)methyl]", "polymer with ". */
const DERIVATIVE_PREFIX = /(?:[a-z)]-[\d,]+-|\]|polymer with [\d,-]*)$/i;
const DERIVATIVE_SUFFIXES = [
  // "ethylene glycol butyl ether"
  /^ (?:[a-z]+yl )?(?:ether|esters?|derivatives|sul(?:f|ph)onate|(?:mono|di)?(?:stearate|palmitate))\b/i,
  // "sulfuric acid, sodium salt"
  /^,? (?:(?:mono|di)\S+ (?:alkyl )?esters?|[a-z]+ium salts?)\b/i,
  // "ethanol, 2-butoxy-"
  /^, \d[\d,]*-\S+-(?:[, ]|$)/,
];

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
  if (!PARENT_COMPOUND_FAMILIES.includes(value.group.family)) return false;
  const textBefore = text.slice(Math.max(start - DERIVATIVE_CONTEXT_LENGTH, 0), start);
  const textAfter = text.slice(end, end + DERIVATIVE_CONTEXT_LENGTH);
  return DERIVATIVE_PREFIX.test(textBefore) || DERIVATIVE_SUFFIXES.some((pattern) => pattern.test(textAfter));
}

/** Returns the table names that occur anywhere in the text as contents of the product. */
export function findIngredientMentions({ text, tokens }: TokenizedText): IngredientMention[] {
  return removeNegatedMatches(text, matchIngredients(tokens)).filter(
    (mention) => !isPartOfDerivative(text, mention),
  );
}
