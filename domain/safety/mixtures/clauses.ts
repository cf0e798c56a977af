import { isCue, isInstructionVerb, type Term } from './terms';
import { splitWords } from './words';

/** After a comma, these words start a new statement instead of continuing a list. */
const statementOpeners = new Set(splitWords('a as you just instead always now next'));

/** Omitted, so that "and slowly add" starts a clause as "and add" does. */
const adverbs = new Set(
  splitWords('also carefully finally gently gradually lightly optionally quickly slowly'),
);

function startsClause(terms: Term[], index: number, currentClause: Term[]): boolean {
  const term = terms[index];
  if (isCue(term, 'conjunction')) return true;

  const previousText = terms[index - 1]?.text;
  if (previousText !== ',' && previousText !== 'and') return false;
  // In "never mix, spray or pour", the verbs are one list.
  if (isInstructionVerb(term)) return !isInstructionVerb(terms[index - 2]);

  const isIntroduction = isCue(currentClause[0], 'condition', 'preposition');
  return previousText === ',' && (isIntroduction || statementOpeners.has(term?.text ?? ''));
}

/** Splits the terms of one sentence into clauses. A negation never extends beyond its clause. */
export function splitClauses(sentenceTerms: Term[]): Term[][] {
  const terms = sentenceTerms.filter((term) => !adverbs.has(term.text));
  let currentClause: Term[] = [];
  const clauses = [currentClause];
  terms.forEach((term, index) => {
    if (startsClause(terms, index, currentClause)) {
      currentClause = [];
      clauses.push(currentClause);
    }
    currentClause.push(term);
  });
  return clauses;
}
