import { CUE_DEFINITIONS, type Cue } from './cues';
import { CHEMICALS } from './substances/chemicals';
import { PANTRY } from './substances/pantry';
import { PRODUCTS } from './substances/products';
import type { Substance } from './substances/substance';
import { listProperNouns, splitWords } from './words';

/** A substance name, a cue phrase, or any other single word. */
export interface Term {
  /** The output of `splitWords`, joined by spaces. */
  text: string;
  substance?: Substance;
  cue?: Cue;
  /** Set only on a word that is neither a substance nor a cue. */
  isProperNoun?: boolean;
}

type PhraseIndex = Map<string, { words: string[]; term: Term }[]>;

export const SUBSTANCES = [...CHEMICALS, ...PRODUCTS, ...PANTRY];

/** Built on first use, to keep it out of the app's start-up. */
let phrasesByFirstWord: PhraseIndex | undefined;

function buildPhraseIndex(): PhraseIndex {
  const definitions = [
    ...SUBSTANCES.map((substance) => ({ phrases: substance.names, substance })),
    ...CUE_DEFINITIONS,
  ];
  const index: PhraseIndex = new Map();
  for (const { phrases, ...meaning } of definitions) {
    for (const words of phrases.split(',').map(splitWords)) {
      const [firstWord = ''] = words;
      const phrase = { words, term: { text: words.join(' '), ...meaning } };
      index.set(firstWord, [...(index.get(firstWord) ?? []), phrase]);
    }
  }
  index.forEach((phrases) => phrases.sort((first, second) => second.words.length - first.words.length));
  return index;
}

/** Splits `text` into terms, taking the longest known phrase at each word: "oxygen bleach" is not "bleach". */
export function parseTerms(text: string): Term[] {
  phrasesByFirstWord ??= buildPhraseIndex();
  const words = splitWords(text);
  const properNouns = new Set(listProperNouns(text));
  const terms: Term[] = [];
  let index = 0;
  while (index < words.length) {
    const firstWord = words[index] ?? '';
    const match = phrasesByFirstWord
      .get(firstWord)
      ?.find((phrase) => phrase.words.every((word, offset) => word === words[index + offset]));
    terms.push(match?.term ?? { text: firstWord, isProperNoun: properNouns.has(firstWord) });
    index += match?.words.length ?? 1;
  }
  return terms;
}

export function isCue(term: Term | undefined, ...cues: Cue[]): boolean {
  return term?.cue !== undefined && cues.includes(term.cue);
}

export function hasCue(terms: Term[], ...cues: Cue[]): boolean {
  return terms.some((term) => isCue(term, ...cues));
}

export function isInstructionVerb(term: Term | undefined): boolean {
  return isCue(term, 'combine', 'apply', 'wash', 'use', 'rinse');
}

/** Returns each substance once. */
export function listSubstances(terms: Term[]): Substance[] {
  return [...new Set(terms.flatMap((term) => term.substance ?? []))];
}
