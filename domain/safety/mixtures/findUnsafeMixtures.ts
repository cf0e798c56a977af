import { isRinsedBetween, isSealedTogether, removePrewashes, type SubstancePair } from './exceptions';
import { listTerms, parseAdvice, type Sentence } from './parseAdvice';
import { mayContain, type Substance } from './substances/substance';
import { hasCue, isCue, listSubstances, type Term } from './terms';
import { addsUnknownSubstance, UNKNOWN_SUBSTANCE_TERM } from './unknownSubstances';
import { UNSAFE_MIXTURES, type UnsafeMixture } from './unsafeMixtures';

function matchesSecond(substance: Substance, { first, second }: UnsafeMixture): boolean {
  if (second !== 'anyOther') return mayContain(substance, second);
  return substance.families.some((family) => family !== first && family !== 'water');
}

function listPairs(mixture: UnsafeMixture, substances: Substance[]): SubstancePair[] {
  return substances
    .filter((first) => mayContain(first, mixture.first))
    .flatMap((first) =>
      substances
        .filter((second) => second !== first && matchesSecond(second, mixture))
        .map((second): SubstancePair => [first, second]),
    );
}

/**
 * Takes every substance in `sentences` and `ingredientTerms` as part of one mixture, unless `sentences`
 * show the exception that the table allows for a pair.
 */
export function findUnsafeMixtures(sentences: Sentence[], ingredientTerms: Term[] = []): UnsafeMixture[] {
  const mixedTerms = listTerms(removePrewashes(sentences));
  const substances = listSubstances([...ingredientTerms, ...mixedTerms]);
  const hasLiquid = substances.some((substance) => substance.isLiquid);

  function isUnsafe(pair: SubstancePair, { exception }: UnsafeMixture): boolean {
    if (exception === 'rinsedBetween') return !isRinsedBetween(pair, sentences);
    if (exception === 'notSealed') return hasLiquid && isSealedTogether(pair, sentences);
    return true;
  }

  return UNSAFE_MIXTURES.filter((mixture) =>
    listPairs(mixture, substances).some((pair) => isUnsafe(pair, mixture)),
  );
}

/** Ignores the products in "move the bleach spray and the descaler out of reach". */
function removeStoredSubstances(sentence: Sentence): Sentence {
  const { terms } = sentence;
  // Except as the first word, "spray" may be a noun.
  const isUse = isCue(terms[0], 'apply') || hasCue(terms, 'combine', 'wash', 'use');
  if (isUse || !hasCue(terms, 'storage')) return sentence;
  return { ...sentence, terms: terms.filter((term) => !term.substance) };
}

function isNamedBleach({ substance }: Term): boolean {
  return !!substance && !substance.isProductType && mayContain(substance, 'chlorineBleach');
}

/** Checks free text that has no ingredient list, such as a task. */
export function advisesUnsafeMixture(text: string): boolean {
  const sentences = parseAdvice(text).map(removeStoredSubstances);
  // Without bleach, what a task adds is usually an object: "add the plates and dishwasher detergent".
  const hasUnknownSubstance =
    listTerms(sentences).some(isNamedBleach) && sentences.some(addsUnknownSubstance);
  return findUnsafeMixtures(sentences, hasUnknownSubstance ? [UNKNOWN_SUBSTANCE_TERM] : []).length > 0;
}
