import { removeProhibitions, splitClauses } from './clauses';
import { hasCue, isCue, isInstructionVerb, parseTerms, type Term } from './terms';
import { splitSentences } from './words';

export interface Sentence {
  /** What the sentence advises. Terms that it negates or warns against are omitted. */
  terms: Term[];
  hasNegation: boolean;
  /** Starts a tip or warning, which can apply at any step, so no earlier rinse precedes it. */
  startsNote?: boolean;
}

/** Covers "without any harsh chemicals like bleach". */
const MAX_EXCLUDED_WORD_COUNT = 5;

/** Matches "avoid the mould with bleach", which says how to prevent something and prohibits nothing. */
function isPrevention(clause: Term[], index: number): boolean {
  const objectTerms = clause.slice(index + 1, index + 3);
  return !!clause[index]?.text.startsWith('avoid') && hasCue(objectTerms, 'soil');
}

/** Returns the index after a prohibition's scope: the rest of the clause, or of its parentheses. */
function findProhibitionEnd(clause: Term[], startIndex: number): number {
  let depth = 0;
  for (let index = startIndex; index < clause.length; index += 1) {
    const term = clause[index];
    if (term?.text === '(') depth += 1;
    if (term?.text === ')') depth -= 1;
    if (depth < 0 || isCue(term, 'amountLimit')) return index;
  }
  return clause.length;
}

/** Tells the comma of "no bleach, ammonia or acid" from that of "instead of vinegar, lemon works". */
function isListComma(clause: Term[], index: number): boolean {
  const [next, afterNext] = clause.slice(index + 1, index + 3);
  if (next?.text === 'or') return true;
  return !!next?.substance && (afterNext?.text === ',' || isCue(afterNext, 'listSeparator'));
}

/** Returns the index after an exclusion's scope: one noun phrase or list. */
function findExclusionEnd(clause: Term[], startIndex: number): number {
  let wordCount = 0;
  for (let index = startIndex; index < clause.length; index += 1) {
    const term = clause[index];
    if (!term?.substance) wordCount += 1;
    const startsNewPhrase = index > startIndex && !!term?.substance && !!clause[index - 1]?.substance;
    const isBoundary =
      startsNewPhrase ||
      isInstructionVerb(term) ||
      isCue(term, 'preposition', 'amountLimit', 'prohibition', 'seal') ||
      term?.text === ')' ||
      (term?.text === ',' && !isListComma(clause, index));
    if (isBoundary || wordCount > MAX_EXCLUDED_WORD_COUNT) return index;
  }
  return clause.length;
}

function removeNegatedTerms(clause: Term[]): Term[] {
  const terms: Term[] = [];
  let scopeEnd = 0;
  clause.forEach((term, index) => {
    if (index < scopeEnd || isPrevention(clause, index)) return;
    if (term.cue === 'prohibition') scopeEnd = findProhibitionEnd(clause, index + 1);
    else if (term.cue === 'exclusion') scopeEnd = findExclusionEnd(clause, index + 1);
    else if (!isCue(clause[index + 1], 'absence')) terms.push(term);
  });
  return terms;
}

/** Matches "keep vinegar off marble", whose cue is split around the substance. */
function isKeepOffClause(clause: Term[]): boolean {
  const verb = isCue(clause[0], 'conjunction') ? clause[1] : clause[0];
  return verb?.text === 'keep' && clause.some((term) => ['off', 'out', 'away from'].includes(term.text));
}

/**
 * "Bleach and acid give off toxic gas" is only a warning. "Add bleach despite the toxic gas" and "the bleach in
 * this spray is toxic" are not.
 */
function isWarning(clause: Term[]): boolean {
  if (isKeepOffClause(clause)) return true;
  const firstCue = removeNegatedTerms(clause).find(
    (term) => isCue(term, 'hazard', 'benefit') || isInstructionVerb(term),
  );
  return isCue(firstCue, 'hazard') && !hasCue(clause, 'inRecipe');
}

/** Matches the first clause of "if you have used bleach, rinse first". */
function isConditionOfWarning(clause: Term[], nextClause: Term[] = []): boolean {
  if (!isCue(clause[0], 'condition')) return false;
  const isPrecaution = isCue(nextClause[0], 'rinse', 'prohibition') && !hasCue(clause, 'combine');
  return isPrecaution || isWarning(nextClause);
}

/** Matches "but it helps" or "but a little is fine", which turn a warning or prohibition into advice. */
function isConcession(clause: Term[] = []): boolean {
  if (clause[0]?.text !== 'but' || clause.some((term) => term.substance)) return false;
  return hasCue(removeNegatedTerms(clause), 'benefit', 'combine', 'measure');
}

function listAdvisedTerms(clause: Term[], nextClause?: Term[]): Term[] {
  if (isConcession(nextClause)) return removeNegatedTerms(removeProhibitions(clause));
  return isWarning(clause) || isConditionOfWarning(clause, nextClause) ? [] : removeNegatedTerms(clause);
}

function parseSentence(text: string): Sentence {
  const allTerms = parseTerms(text);
  const clauses = splitClauses(allTerms);
  const terms = clauses.flatMap((clause, index) => listAdvisedTerms(clause, clauses[index + 1]));
  return { terms, hasNegation: hasCue(allTerms, 'prohibition', 'exclusion', 'hazard') };
}

/** Parses `text` in linear time. A mention counts as advice unless a cue shows otherwise. */
export function parseAdvice(text: string): Sentence[] {
  return splitSentences(text).map(parseSentence);
}

/** Parses a noun phrase. Only an adjacent cue negates, so "etched marble" is marble and "not marble" is not. */
export function parseName(text: string): Term[] {
  return parseTerms(text).filter(
    (_term, index, terms) => !isCue(terms[index - 1], 'exclusion') && !isCue(terms[index + 1], 'absence'),
  );
}

export function listTerms(sentences: Sentence[]): Term[] {
  return sentences.flatMap((sentence) => sentence.terms);
}
