import { hasCue, isCue, isInstructionVerb, type Term } from './terms';
import { splitWords } from './words';

/** After a comma, these words start a new statement instead of continuing a list. */
const STATEMENT_OPENERS = new Set(splitWords('a as you just instead always now next'));

/** Omitted, so that "and slowly add" starts a clause as "and add" does. */
const ADVERBS = new Set(
  splitWords('also carefully finally gently gradually lightly optionally quickly slowly'),
);

const NEGATED_VERBS = new Set(splitWords("not doesn't won't isn't can't cannot"));

/** After a negated verb, these cancel the negation: "never use it without bleach" advises bleach. */
const EXCEPTION_WORDS = new Set(['without', 'unless', 'except', 'other than']);

function startsClause(terms: Term[], index: number, currentClause: Term[]): boolean {
  const term = terms[index];
  if (isCue(term, 'conjunction')) return true;

  const previousText = terms[index - 1]?.text;
  if (previousText !== ',' && previousText !== 'and') return false;
  // In "never mix, spray or pour", the verbs are one list.
  if (isInstructionVerb(term)) return !isInstructionVerb(terms[index - 2]);

  const isIntroduction = isCue(currentClause[0], 'condition', 'preposition');
  return previousText === ',' && (isIntroduction || STATEMENT_OPENERS.has(term?.text ?? ''));
}

export function removeProhibitions(clause: Term[]): Term[] {
  return clause.filter((term) => !isCue(term, 'prohibition'));
}

/** "Never add vinegar unless a window is open" permits vinegar, so its prohibition is removed. */
function removeConditionalProhibition(clause: Term[], nextTerm: Term): Term[] {
  const isPermission = ['unless', 'without'].includes(nextTerm.text) && hasCue(clause, 'combine');
  return isPermission ? removeProhibitions(clause) : clause;
}

/** Splits the terms of one sentence into clauses. A negation never extends beyond its clause. */
export function splitClauses(sentenceTerms: Term[]): Term[][] {
  const terms = sentenceTerms.filter((term) => !ADVERBS.has(term.text));
  let currentClause: Term[] = [];
  const clauses: Term[][] = [];
  let isNegated = false;
  terms.forEach((term, index) => {
    const isDoubleNegative = isNegated && EXCEPTION_WORDS.has(term.text);
    if (isDoubleNegative || startsClause(terms, index, currentClause)) {
      clauses.push(removeConditionalProhibition(currentClause, term));
      currentClause = [];
      isNegated = false;
    }
    if (isDoubleNegative) return;
    currentClause.push(term);
    isNegated ||= isCue(term, 'prohibition') || NEGATED_VERBS.has(term.text);
  });
  return [...clauses, currentClause];
}
