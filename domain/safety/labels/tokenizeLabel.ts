import { CAS_NUMBER, cleanLabelText } from './cleanLabelText';

export interface TextRange {
  start: number;
  end: number;
}

/** A 'line' boundary is ambiguous: it either separates two items or wraps one name. */
export type Boundary = 'none' | 'line' | 'item' | 'sentence';

/** A word or CAS number. Numbers, locants and chain lengths ("1,2-", "C9-11") are not tokens. */
export interface Token extends TextRange {
  /** The result of `foldSpelling`. */
  key: string;
  /** The strongest separator between the previous token and this one. */
  boundary: Boundary;
}

export interface TokenizedText {
  /** The cleaned text that all indexes refer to. */
  text: string;
  tokens: Token[];
}

/** A CAS number, or a run of digits, letters of any script and the skull pictogram. */
const WORD = new RegExp(`${CAS_NUMBER.source}|[\\da-zA-Z\\u00c0-\\u1fff\\u2620\\u3040-\\ud7ff]+`, 'g');
/** A number, chain length, quantity or single letter: "2", "C12", "7EO", "500ml", "N". */
const LOCANT = /^(?:c?\d+(?:[a-z]|eo|ml|oz)?|[a-z])$/i;
/** Words whose full stop ends no sentence. */
const ABBREVIATION = /^(?:no|denat|derivs|compds?|alc|unsatd|reg|wt)$/i;
/** Final punctuation, except in initials such as "C.I.", or a blank line. */
const SENTENCE_END = /(?<![a-z]\.[a-z])[.!?](?=\s|$)|\n ?\n/i;
/** Excludes the commas between locants: "1,2-", "N,N-". */
const ITEM_SEPARATOR = /^,|,(?![\dn])|[;:•|]| [&+] /i;
/** A line break, or a spaced dash, asterisk or slash outside a numeric range. */
const LINE_SEPARATOR = /\n|(?<![\d%]) [-*/] /;

/** Maps lowercase `text` to a form in which British spellings and letters that OCR confuses are equal. */
export function foldSpelling(text: string): string {
  return text
    .replace(/ph/g, 'f')
    .replace(/our/g, 'or')
    .replace(/z/g, 's')
    .replace(/rn/g, 'm')
    .replace(/l/g, 'i');
}

function getWordKey(word: string): string {
  const lowercaseWord = word.toLowerCase();
  if (/^[a-z]+$/.test(lowercaseWord)) return foldSpelling(lowercaseWord);

  const plainWord = lowercaseWord.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  // Digits are real in codes and formulas ("h314", "h2so4"), and misread letters elsewhere.
  const isCode = /[2-46-9]|\d{3}|-/.test(plainWord);
  return foldSpelling(
    isCode ? plainWord : plainWord.replace(/0/g, 'o').replace(/1/g, 'i').replace(/5/g, 's'),
  );
}

/** Blanks punctuation in `gap` that separates nothing, and preserves its length. */
function maskGap(gap: string, previousWord: string): string {
  const maskedGap = gap.replace(/\([^()]*\)/g, (group) => '_'.repeat(group.length));
  return ABBREVIATION.test(previousWord) ? maskedGap.replace(/^\./, '_') : maskedGap;
}

function getBoundary(gap: string): Boundary {
  if (SENTENCE_END.test(gap)) return 'sentence';
  if (ITEM_SEPARATOR.test(gap)) return 'item';
  return LINE_SEPARATOR.test(gap) ? 'line' : 'none';
}

export function tokenizeLabel(rawText: string): TokenizedText {
  const text = cleanLabelText(rawText);
  const tokens: Token[] = [];
  let previousWord = '';
  let gapStart = 0;
  for (const { 0: word, index: start } of text.matchAll(WORD)) {
    if (LOCANT.test(word)) continue;
    const gap = maskGap(text.slice(gapStart, start), previousWord);
    const end = start + word.length;
    tokens.push({
      key: getWordKey(word),
      start,
      end,
      boundary: tokens.length === 0 ? 'sentence' : getBoundary(gap),
    });
    previousWord = word;
    gapStart = end;
  }
  return { text, tokens };
}
