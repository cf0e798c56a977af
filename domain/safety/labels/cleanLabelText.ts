export const CAS_NUMBER = /\b\d{2,7}-\d\d-\d\b/;

const SPACED_LETTERS = /\b(?:[a-z] ){2,}[a-z]\b/gi;
const MISREAD_ZERO = /(?<=\d)o(?= ?%)/gi;
const GRAMS_PER_LITER = /\b(\d{1,3}(?:\.\d{1,2})?) ?g\/(?:l|kg)\b/gi;
const GRAMS_PER_100_GRAMS = /(?<=\d) ?g(?:\/| per )100 ?(?:g|ml)\b/gi;
const LINE_END_HYPHEN =
  /(?<=[a-z]{2})- ?\n ?(?!free\b)(?=[a-z]{2})|(?<=[A-Z]{2})- ?\n ?(?!FREE\b)(?=[A-Z]{2})/g;
const FUNCTION_COLUMN_HEADING = /\bcas\b.{0,20}\b(?:function|purpose) ?\n/i;
const FUNCTION_COLUMN = new RegExp(`(${CAS_NUMBER.source})(?: [a-z]+){1,4} ?$`, 'gim');

/** Undoes the typography and layout of a printed label, and keeps its line breaks and capitals. */
export function cleanLabelText(rawText: string): string {
  const text = rawText
    .replace(/[®™©\u200b-\u200d\u2060\ufeff]|\u00ad\s*/g, '')
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[·∙‣\u25a0-\u25ff]/g, '•')
    .replace(/\.{2,}/g, ' ')
    .replace(/[^\S\n]+/g, ' ')
    .replace(LINE_END_HYPHEN, '')
    .replace(SPACED_LETTERS, (letters) => letters.replace(/ /g, ''))
    .replace(MISREAD_ZERO, '0')
    .replace(GRAMS_PER_LITER, (_, grams) => `${Number(grams) / 10}%`)
    .replace(GRAMS_PER_100_GRAMS, '%');
  // A table's function column ("Bleach", "Fragrance") would read as further ingredients.
  return FUNCTION_COLUMN_HEADING.test(text) ? text.replace(FUNCTION_COLUMN, '$1') : text;
}
