import type { Sentence } from './parseAdvice';
import { isCue, isInstructionVerb, type Term } from './terms';
import { splitWords } from './words';

/** Represents any substance that the tables lack, so that the "anything but water" rows apply to it. */
export const UNKNOWN_SUBSTANCE_TERM: Term = { text: '', substance: { names: '', families: ['other'] } };

/** Further terms whose object is an addition. Most belong to another cue, as "by adding" does. */
const ADDITION_TERM =
  /\b(?:add|adding|mixing|mixed|combined|include|sprinkle|swap in|(?:finish|follow(?: up)?) with|together|alongside|some)$/;

/** After an addition cue, these introduce another part of the mixture: "dilute it in X". */
const OBJECT_PREPOSITIONS = new Set(['with', 'in', 'into']);

/** Words that end a noun phrase, besides the cues that do. */
const PHRASE_BOUNDARIES = new Set(
  splitWords(`, ( ) of per at by from over under around down through inside as that which while each every
    using according before if`),
);

/** Verbs outside the instruction cues, which end an addition: "add the bleach and let it stand". */
const OTHER_VERBS = new Set(
  splitWords(`let leave allow wait keep make place put dip submerge swirl swish open wear flush run test give
    work goes taking`),
);

/** Words that can make up the object of an addition without naming a new substance. */
const GENERIC_WORDS = new Set(
  splitWords(`a an the this these your it some any all more less extra another only just very right enough
    plenty excess about half one two three four few rest remaining leftover unused used old what you need
    fresh new small large larger weak weaker stronger diluted measured solution mixture batch amount part
    cup gallon quart litre liter ml well thoroughly directly straight again up out away halfway last longer
    daily outside outdoors is be can should must always`),
);

const NUMBER_OR_PUNCTUATION = /^[\d(),]/;

function isAdditionCue(term: Term): boolean {
  return isCue(term, 'combine', 'measure', 'amountLimit') || ADDITION_TERM.test(term.text);
}

function isSeparator(term: Term | undefined): boolean {
  return term?.text === ',' || isCue(term, 'listSeparator');
}

/** "Rinse" is a verb in "add bleach and rinse", but not in "add rinse aid". */
function startsOtherAction(term: Term, previous: Term | undefined): boolean {
  if (isInstructionVerb(term)) return isSeparator(previous) || previous?.text === 'to';
  return isCue(term, 'conjunction') || OTHER_VERBS.has(term.text);
}

function isPhraseBoundary(term: Term): boolean {
  return isCue(term, 'preposition', 'listSeparator') || PHRASE_BOUNDARIES.has(term.text);
}

/** Matches the boundaries in "a cap of X" and "bleach, water and X". */
function continuesObject(boundary: Term, previous: Term | undefined): boolean {
  return isSeparator(boundary) ? !!previous?.substance || previous?.text === ',' : boundary.text === 'of';
}

/** Returns the noun phrases that `terms` put into a mixture: X and Y in "mix X with Y". */
function listAddedPhrases(terms: Term[]): Term[][] {
  const phrases: Term[][] = [];
  let isAdding = false;
  let isInObject = false;
  terms.forEach((term, index) => {
    if (isAdditionCue(term) || startsOtherAction(term, terms[index - 1])) {
      isAdding = isAdditionCue(term);
      isInObject = isAdding;
      phrases.push([]);
    } else if (isPhraseBoundary(term)) {
      const startsObject = isAdding && OBJECT_PREPOSITIONS.has(term.text);
      isInObject = startsObject || (isInObject && continuesObject(term, terms[index - 1]));
      phrases.push([]);
    } else if (isInObject) {
      phrases.at(-1)?.push(term);
    }
  });
  return phrases;
}

function isUnknownWord(term: Term): boolean {
  // Inside a noun phrase these verbs name a product: "room spray", "dish wash".
  if (term.cue) return isCue(term, 'apply', 'wash');
  return !term.substance && !NUMBER_OR_PUNCTUATION.test(term.text) && !GENERIC_WORDS.has(term.text);
}

function isKnownNoun(term: Term): boolean {
  return !!term.substance || isCue(term, 'equipment', 'seal', 'nonSubstance');
}

/** The last noun decides: "lukewarm water" is known, and "water softener" is not. */
function isUnknownPhrase(phrase: Term[]): boolean {
  return phrase.findLastIndex(isUnknownWord) > phrase.findLastIndex(isKnownNoun);
}

/** Returns whether `sentence` adds something that is neither in the substance tables nor a known object. */
export function addsUnknownSubstance({ terms }: Sentence): boolean {
  const passiveIndex = terms.findLastIndex((term) => isCue(term, 'passiveAddition'));
  const subjectTerms = terms.slice(0, Math.max(passiveIndex, 0));
  return subjectTerms.some(isUnknownWord) || listAddedPhrases(terms).some(isUnknownPhrase);
}
