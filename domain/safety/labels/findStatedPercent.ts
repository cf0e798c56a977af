import { CAS_NUMBER, type TextRange } from './tokenizeLabel';

const CONTEXT_LENGTH = 60;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?|\.\d+`;
/** Captures the upper end of a range, or a single value. */
const RANGE = String.raw`(?:(?:${NUMBER}) ?%? ?(?:-|to) ?<? ?)?(${NUMBER})`;
/** A percent sign that belongs to neither a sales claim nor a chain-length distribution ("50% C14"). */
const PERCENT = String.raw` ?(?:%|percent)(?! ?(?:c\d|natural|plant|bio|organic|more|extra free|less|recycled|of (?:germs|bacteria|viruses)))`;
const WORDS = '(?:[a-z/]+ ){0,3}';

const PERCENT_AFTER_NAME = new RegExp(
  String.raw`^ ?(?:\([^()%]*\))?${WORDS}[\s(),:*>≥=-]{0,5}${RANGE}${PERCENT}`,
  'i',
);
const PERCENT_BEFORE_NAME = new RegExp(
  String.raw`(?<![\d.,]|(?:<|than) ?)${RANGE}${PERCENT}:? ?${WORDS}$`,
  'i',
);
/** In "acid, 30% soap" the percentage belongs to the next item. */
const NEXT_ITEM_PERCENT = /^[^%]*(?:,\s|\n)[^%]*% ?(?!acidity|solution|w\/|v\/)[a-z]/i;
const TABLE_COLUMN = new RegExp(String.raw`${CAS_NUMBER.source}\)? ${RANGE}(?![\d-])`);

function parsePercent(match: RegExpExecArray | null): number | null {
  return match?.[1] ? Number(match[1].replace(',', '.')) : null;
}

/** Returns the concentration printed beside the name in `range`. An upper limit ("<5%") gives null. */
export function findStatedPercent(text: string, { start, end }: TextRange): number | null {
  const textBefore = text.slice(Math.max(start - CONTEXT_LENGTH, 0), start);
  const textAfter = text.slice(end, end + CONTEXT_LENGTH);
  const tableRow = text.slice(start, end) + textAfter.replace(/(?:\n|, )[^]*/, '');

  const percent =
    (NEXT_ITEM_PERCENT.test(textAfter) ? null : parsePercent(PERCENT_AFTER_NAME.exec(textAfter))) ??
    (/%|percent/i.test(textBefore) ? parsePercent(PERCENT_BEFORE_NAME.exec(textBefore)) : null);
  // "100% vinegar" claims purity, not strength.
  return percent === 100 ? null : (percent ?? parsePercent(TABLE_COLUMN.exec(tableRow)));
}

/** Returns the strength that a vinegar states anywhere in `text`, as in "diluted to 6% acidity". */
export function findAcidityPercent(text: string): number | null {
  return parsePercent(
    /\b(\d{1,2}(?:[.,]\d)?) ?% acidity/i.exec(text) ?? /\bacidity:? (\d{1,2}(?:[.,]\d)?) ?%/i.exec(text),
  );
}
