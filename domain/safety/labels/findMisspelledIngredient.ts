import type { IngredientEntry } from '@/domain/safety/ingredients/types';
import { isSafeForBoth } from '@/domain/safety/ratings';
import { getPhraseKeys } from './createPhraseMatcher';
import { getIngredientRows } from './findIngredientMentions';
import type { Token } from './tokenizeLabel';

/** Shorter names are often one letter away from a different chemical: ethanol, methanol, menthol. */
const MIN_KEY_LENGTH = 11;

let candidates: { key: string; entry: IngredientEntry }[] | undefined;

function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let prefixLength = 0;
  while (prefixLength < first.length && first[prefixLength] === second[prefixLength]) prefixLength += 1;
  const suffixLength = Math.max(first.length, second.length) - prefixLength - 1;
  return suffixLength <= 0 || first.slice(-suffixLength) === second.slice(-suffixLength);
}

/** Returns the hazardous entry that `tokens` spell with one wrong letter. It never returns a Safe entry. */
export function findMisspelledIngredient(tokens: Token[]): IngredientEntry | undefined {
  const itemKey = tokens.map((token) => token.key).join('');
  if (itemKey.length < MIN_KEY_LENGTH) return undefined;

  candidates ??= getIngredientRows()
    .filter(
      ({ value: { group } }) => !isSafeForBoth(group) && (group.thresholds || group.petRating === 'avoid'),
    )
    .flatMap(({ phrases, value }) => getPhraseKeys(phrases).map((key) => ({ key, entry: value })))
    .filter(({ key }) => /^[a-z]/.test(key));
  const matches = candidates.filter(({ key }) => isWithinOneEdit(key, itemKey));
  // A correctly spelled name without a mention was negated, and must stay out.
  return matches.some(({ key }) => key === itemKey) ? undefined : matches[0]?.entry;
}
