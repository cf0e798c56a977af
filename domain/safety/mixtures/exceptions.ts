import { listTerms, type Sentence } from './parseAdvice';
import type { Substance } from './substances/substance';
import { hasCue, isCue, listSubstances, type Term } from './terms';

export type SubstancePair = [Substance, Substance];

/** Matches "pour the peroxide into a second bottle". */
function isFillingSeparately({ terms }: Sentence): boolean {
  return hasCue(terms, 'separateContainer') && !hasCue(terms, 'apply', 'rinse', 'sameContainer');
}

function isCombining(terms: Term[]): boolean {
  return hasCue(terms, 'combine', 'passiveAddition', 'sameContainer', 'fillBottle');
}

/** Matches "mix both in one bottle", which names neither substance. */
function isCombiningAll({ terms }: Sentence): boolean {
  return isCombining(terms) && hasCue(terms, 'allIngredients');
}

/** Returns whether `sentences` use both substances in turn, with a rinse at every change. */
export function isRinsedBetween(pair: SubstancePair, sentences: Sentence[]): boolean {
  const useSentences = sentences.filter((sentence) => !isFillingSeparately(sentence));
  if (useSentences.some(isCombiningAll)) return false;

  let previousSubstance: Substance | undefined;
  let isRinsed = false;
  let hasChanged = false;
  for (const { terms, startsNote } of useSentences) {
    if (startsNote) isRinsed = false;
    const isCombined = isCombining(terms);
    for (const { substance, cue } of terms) {
      if (cue === 'rinse') isRinsed = true;
      if (!substance || !pair.includes(substance)) continue;
      if (previousSubstance && substance !== previousSubstance) {
        if (!isRinsed || isCombined) return false;
        hasChanged = true;
      }
      previousSubstance = substance;
      isRinsed = false;
    }
  }
  return hasChanged;
}

/** Returns whether one substance goes on the surface by itself, so that the two meet only there. */
function isMixedOnSurface(pair: SubstancePair, sentences: Sentence[]): boolean {
  const firstIndexes = pair.map((substance) =>
    sentences.findIndex(({ terms }) => terms.some((term) => term.substance === substance)),
  );
  if (firstIndexes.includes(-1)) return false;
  return sentences
    .slice(Math.min(...firstIndexes), Math.max(...firstIndexes) + 1)
    .some(({ terms }) => hasCue(terms, 'apply') && !hasCue(terms, 'seal') && !isCombining(terms));
}

/** Returns whether `sentences` close both substances in a container before the mixture has dried. */
export function isSealedTogether(pair: SubstancePair, sentences: Sentence[]): boolean {
  const terms = listTerms(sentences);
  const sealIndex = terms.findIndex((term) => isCue(term, 'seal', 'fillBottle'));
  if (sealIndex === -1 || hasCue(terms.slice(0, sealIndex), 'harden')) return false;
  return !isMixedOnSurface(pair, sentences);
}

function isSoapWash(terms: Term[]): boolean {
  const usesOnlySoap = listSubstances(terms).every(
    ({ families }) => families.includes('soap') || families.includes('water'),
  );
  return usesOnlySoap && hasCue(terms, 'wash') && !isCombining(terms);
}

/** Removes sentences such as "wash with soapy water first", whose soap is not part of the mixture. */
export function removePrewashes(sentences: Sentence[]): Sentence[] {
  const firstUseIndex = sentences.findIndex(
    ({ terms }) => hasCue(terms, 'apply', 'wash') && !isCombining(terms),
  );
  return sentences.filter(({ terms }, index) => {
    const isBeforeUse =
      hasCue(terms, 'beforehand') ||
      (index === firstUseIndex && hasCue(listTerms(sentences.slice(index, index + 2)), 'rinse'));
    return !(isBeforeUse && isSoapWash(terms));
  });
}
