import type { TextRange } from './tokenizeLabel';

/** Bounds the text that one negation is searched in, which keeps the total time linear. */
const MAX_SCOPE_LENGTH = 200;

function joinPatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'gi');
}

/** The names that share a later "-free": "dye-, alcohol- and " or "alcohol and ". */
const EARLIER_FREE_OF_NAMES = /(?:[a-z]+-,? ){0,5}(?:(?:(?<![a-z]{3} )[a-z]+ )?(?:and|&) )?/;
/** Excludes "free of", "free available chlorine" and "free & clear", which don't negate the previous word. */
const FREE_SUFFIX = /(?:-\n?| )free\b(?! (?:of|from|available|(?:and|&) clear)\b)/;

/** The everyday names that "no ..." claims use. An ingredient list uses chemical names, and has water. */
const CLAIM_NAMES = [
  'acid|alcohol|ammonia|bleach|borax|brightener|caustic|chemical|chlorine|colou?r(?:ant|ing)?|dye|enzyme',
  'formaldehyde|fragrance|fume|lye|paraben|perfume|peroxide|petrochemical|phosphate|phthalate|preservative',
  'quat|residue|sle?s|solvent|sul(?:f|ph)ate|triclosan|voc',
].join('|');
const CLAIM_ITEM = `(?:(?:added|artificial|chlorine|harsh|optical|synthetic) )?(?:${CLAIM_NAMES})s?`;
const STATEMENT_START = /(?<=^ ?|[.!•] |(?<![,;:] ?)\n ?)/;
const CLAIM_SEPARATOR = /(?:,?\s(?:and|or|&)\s|,\s?| ?\/ ?)/;
const STATEMENT_END = /(?= ?(?:[.!•\n]|$|ingredients\b))/;
/** A whole statement of claim names: "No ammonia, bleach, dyes". One other word makes it a possible list. */
const CLAIM_LIST = new RegExp(
  `${STATEMENT_START.source}(?:no|zero|0 ?%):? ${CLAIM_ITEM}` +
    `(?:${CLAIM_SEPARATOR.source}${CLAIM_ITEM}){1,12}${STATEMENT_END.source}`,
);

/** Negations that apply to the words that they match. */
const WORD_NEGATION = joinPatterns([
  CLAIM_LIST,
  new RegExp(`\\b${EARLIER_FREE_OF_NAMES.source}[a-z]+${FREE_SUFFIX.source}`),
  /\b[a-z]+ (?:alternative|substitute)/,
  /\b[a-z]+-(?:sensitive|resistant)/,
  /\bammonia (?:odou?r|smell)/,
  // "non-chlorine", "0% parabens"
  /\b(?:non[- ]|zero |(?<![\d.,])0 ?% )[a-z]+/,
  /\b(?:may|can|will|not) bleach\b/,
]);
/** Negations that apply to the words after them. */
const CLAUSE_NEGATION = joinPatterns([
  /\bfree\s(?:of|from)\b:?/,
  /\b(?:contains?|has|with)\sno\b:?/,
  /(?:\bnot|n['’]t|\bnever)\s(?:contains?|include|made\swith|an?)\b:?/,
  /(?:\bnot|n['’]t|\bnever|\bavoid|\bif|\bwhen)\s(?:be\s)?(?:mix|combin)[a-z]*/,
  /(?:\bnot|n['’]t|\bnever)\s(?:be\s)?used?\s(?:[a-z]+\s){0,4}?(?:with|after)\b/,
  /(?:\bnot|n['’]t|\bnever)\sadd\b/,
  /\b(?:(?:safer|gentler|milder)\sthan|as\seffective\sas)\b/,
  /\bwe\s(?:never|do\snot|don['’]t)\suse\b/,
  /\b(?:incompatible\smaterials|materials\sto\savoid|decomposition\sproducts)\b:?/,
  /\baway\sfrom\b(?!\s(?:children|pets|heat|eyes))/,
  /\b(?:incompatible|reacts?|contact)\swith\b(?!\s(?:eyes|skin))/,
  /\b(?:without|unlike|instead\sof|alternative\sto|may\srelease|releases|liberates)\b:?/,
  // Excludes "CAS no" and "no splash bleach".
  /(?<!\bcas[- ])\bno(?= (?!splash|drip|rinse|scrub|streak)[a-z])/,
]);
/** The end of a sentence, or a word that turns to what the product does contain. */
const SCOPE_END =
  /[.!?](?:\s|$)|:|\n ?\n|\b(?:but|just|only|ingredients?|(?<!(?:that|which)\s)contains|made\swith)\b/i;
/** A capitalized line starts a new statement unless the previous line is visibly unfinished. */
const STATEMENT_LINE =
  /(?<!^|,|\b(?:or|and|with|as|other|containing|OR|AND|WITH|AS|OTHER|CONTAINING)) ?\n ?[^a-z ]/;
/** The rest of a parenthesis that opened before the negation. */
const UNOPENED_PARENTHESIS = /^[^()]*(?=\))/;
/** A list up to the item after its last "or". */
const ALTERNATIVES = /^[^]*\bn?or\b[^,;•]*/i;
const FIRST_ITEM = /^\s*[^,;•\n]*/;
/** Water as an item shows that an ingredient list has begun, except in "do not mix with water, acids". */
const WATER_ITEM = /(?<!^ ?|\b(?:with|hot) )\b(?:water|aqua)(?= ?(?:[,;•(/\n]|$))/i;
/** A data sheet's list of incompatible substances, which can include water. */
const INCOMPATIBILITY_NEGATION = /^(?:incompatible|materials)/i;
/** Text that ends inside a list item other than the first. */
const OPEN_LIST = /[,;•][^,;•.!?\n]*$/;
/** A percentage above zero. */
const CONCENTRATION = /^ ?\(?(?:0\.|[1-9])[\d.]* ?%/;
const MAX_CONCENTRATION_LENGTH = 10;

function truncateAt(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index < 0 ? text : text.slice(0, index);
}

/** Returns the number of characters after `negation` that it applies to. */
function getScopeLength(text: string, negation: TextRange): number {
  const negationText = text.slice(negation.start, negation.end);
  const followingText = text.slice(negation.end, negation.end + MAX_SCOPE_LENGTH);
  const sentence = truncateAt(truncateAt(followingText, SCOPE_END), STATEMENT_LINE);
  const clause = UNOPENED_PARENTHESIS.exec(sentence)?.[0] ?? sentence;

  // In "water, no dyes, bleach" the later items are ingredients, unless "or" ties them to the negation.
  const isBareNo = negationText.toLowerCase() === 'no';
  const isInsideList = OPEN_LIST.test(
    text.slice(Math.max(negation.start - MAX_SCOPE_LENGTH, 0), negation.start),
  );
  const precedesList = WATER_ITEM.test(clause) && !INCOMPATIBILITY_NEGATION.test(negationText);
  if (!isBareNo && !isInsideList && !precedesList) return clause.length;

  const textBeforeWater = truncateAt(clause, WATER_ITEM);
  return (ALTERNATIVES.exec(textBeforeWater) ?? FIRST_ITEM.exec(textBeforeWater))?.[0].length ?? 0;
}

/** Drops the `matches` that `text` denies or warns against: "bleach-free", "do not mix with ammonia". */
export function removeNegatedMatches<Match extends TextRange>(text: string, matches: Match[]): Match[] {
  const negationMask = new Uint8Array(text.length);
  for (const { 0: phrase, index: start } of text.matchAll(WORD_NEGATION)) {
    negationMask.fill(1, start, start + phrase.length);
  }
  for (const { 0: phrase, index: start } of text.matchAll(CLAUSE_NEGATION)) {
    const end = start + phrase.length;
    negationMask.fill(1, end, end + getScopeLength(text, { start, end }));
  }
  // A name with a concentration is an ingredient, even where OCR lost the end of the previous sentence.
  return matches.filter(
    ({ end }) =>
      negationMask[end - 1] === 0 || CONCENTRATION.test(text.slice(end, end + MAX_CONCENTRATION_LENGTH)),
  );
}
