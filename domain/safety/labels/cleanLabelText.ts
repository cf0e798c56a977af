export const CAS_NUMBER = /\b\d{2,7}-\d\d-\d\b/;

const IGNORED_CHARACTERS = /[®™©\u200b-\u200d\u2060\ufeff]|\u00ad\s*/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const BULLETS = /[·∙‣\u25a0-\u25ff]/g;
/** Becomes a comma, because both show that the list continues. */
const FINAL_ELLIPSIS = /\.{3}$/;
const DOT_LEADER = /\.{2,}/g;
/** "L Y E" */
const SPACED_LETTERS = /\b(?:[a-z] ){2,}[a-z]\b/gi;
/** A letter that PDF extraction split from its word: "So d ium h yd ro xide". */
const DETACHED_LETTER = /(?<=[a-zA-Z]) ([b-z])(?=\s|$)/g;
/** One letter in a line can be a locant without its hyphen: "glycol n butyl ether". */
const MIN_DETACHED_LETTER_COUNT = 2;
/** The letter in "3O%". */
const MISREAD_ZERO = /(?<=\d)o(?= ?%)/gi;
const GRAMS_PER_LITER = /\b(\d{1,3}(?:\.\d{1,2})?) ?g\/(?:l|kg)\b/gi;
const GRAMS_PER_LITER_IN_ONE_PERCENT = 10;
const GRAMS_PER_100_GRAMS = /(?<=\d) ?g(?:\/| per )100 ?(?:g|ml)\b/gi;
/** Splits one word, so the case is equal on both sides. The hyphen of "bleach-free" is kept. */
const LINE_END_HYPHEN =
  /(?<=[a-z]{2})- ?\n ?(?!free\b)(?=[a-z]{2})|(?<=[A-Z]{2})- ?\n ?(?!FREE\b)(?=[A-Z]{2})/g;
const FUNCTION_COLUMN_HEADING = /\bcas\b.{0,20}\b(?:function|purpose) ?\n/i;
/** The words between a CAS number and the end of its table row. */
const FUNCTION_COLUMN = new RegExp(`(${CAS_NUMBER.source})(?: [a-z]+){1,4} ?$`, 'gim');

function joinDetachedLetters(line: string): string {
  const letterCount = line.match(DETACHED_LETTER)?.length ?? 0;
  return letterCount >= MIN_DETACHED_LETTER_COUNT ? line.replace(DETACHED_LETTER, '$1') : line;
}

/** Undoes the typography and layout of a printed label, and keeps its line breaks and capitals. */
export function cleanLabelText(rawText: string): string {
  const text = rawText
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKC')
    .trimEnd()
    .replace(/\r\n?/g, '\n')
    .replace(DASHES, '-')
    .replace(BULLETS, '•')
    .replace(FINAL_ELLIPSIS, ',')
    .replace(DOT_LEADER, ' ')
    .replace(/[^\S\n]+/g, ' ')
    .replace(LINE_END_HYPHEN, '')
    .replace(SPACED_LETTERS, (letters) => letters.replace(/ /g, ''))
    .replace(/.+/g, joinDetachedLetters)
    .replace(MISREAD_ZERO, '0')
    .replace(GRAMS_PER_LITER, (_, grams) => `${Number(grams) / GRAMS_PER_LITER_IN_ONE_PERCENT}%`)
    .replace(GRAMS_PER_100_GRAMS, '%');
  // A table's function column ("Bleach", "Fragrance") would read as further ingredients.
  return FUNCTION_COLUMN_HEADING.test(text) ? text.replace(FUNCTION_COLUMN, '$1') : text;
}
