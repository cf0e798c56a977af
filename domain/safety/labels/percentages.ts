import { CAS_NUMBER } from './cleanLabelText';
import type { TextRange } from './tokenizeLabel';

const CONTEXT_LENGTH = 60;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?|\.\d+`;
/** Captures the upper end of a range, or a single value. */
const RANGE = String.raw`(?:(?:${NUMBER}) ?%? ?(?:-|to) ?<? ?)?(${NUMBER})`;
/** A percent sign that belongs to neither a sales claim nor a chain-length distribution ("50% C14"). */
const PERCENT = String.raw` ?(?:%|percent)(?! ?(?:c\d|natural|plant|bio|organic|more|extra free|less|recycled|of (?:germs|bacteria|viruses)))`;
/** Up to three words between a name and its percentage: "5% w/w of". */
const WORDS = '(?:[a-z/]+ ){0,3}';
/** "<1%" and "<0.5%" state a trace. A higher limit is a band, which gives no concentration. */
const TRACE_LIMIT = String.raw`(?:[<≤] ?(?=[01]\b))?`;

/** The end of "acetic acid (vinegar): 5%". */
const PERCENT_AFTER_NAME = new RegExp(
  String.raw`^ ?(?:\([^()%]*\))?${WORDS}[\s(),:*>≥=-]{0,5}${TRACE_LIMIT}${RANGE}${PERCENT}`,
  'i',
);
/** The start of "30% acetic acid", but not of the band "<5% soap" or the claim "kills 99.9% with". */
const PERCENT_BEFORE_NAME = new RegExp(
  String.raw`(?<![\d.,]|(?:<|than|kills) ?)${RANGE}${PERCENT}:? ?${WORDS}$`,
  'i',
);
/** In "acid, 30% soap" the percentage belongs to the next item. */
const NEXT_ITEM_PERCENT = /^[^%]*(?:,\s|\n)[^%]*% ?(?!acidity|solution|w\/|v\/)[a-z]/i;
const EC_NUMBER = String.raw`\d{3}-\d{3}-\d`;
/** A data sheet's concentration column, which has no percent sign: "1310-73-2 215-185-5 ≥ 5 - < 10". */
const TABLE_COLUMN = new RegExp(
  String.raw`${CAS_NUMBER.source}\)? (?:${EC_NUMBER} )?(?:[>≥]=? ?)?${TRACE_LIMIT}${RANGE}(?![\d-])`,
);
const PERCENTAGE_BANDS = [
  /(?:[<≤‹]|less\sthan|under|below)\s?(?:5|15|30)\s?%/i,
  /\b5\s?%?\s?(?:-|to)\s?15\s?%/i,
  /\b15\s?%?\s?(?:-|to)\s?30\s?%/i,
  /(?:[>≥]|(?:more|greater)\sthan|over)\s?30\s?%/i,
  /\b30\s?%\s?(?:\+|(?:and|or)\s(?:more|over))/i,
];
const ANY_PERCENT = new RegExp(String.raw`(?<![\d.,])(\d{1,2}(?:\.\d)?)${PERCENT}`, 'i');
/** "6% acidity" or "acidity: 6%". */
const STRENGTH = new RegExp(
  String.raw`${ANY_PERCENT.source}(?= (?:acidity|strength|concentrat))|(?<=(?:acidity|strength|concentration):? )${ANY_PERCENT.source}`,
  'i',
);

function parsePercent(match: RegExpExecArray | null): number | null {
  const percent = match?.[1] ?? match?.[2];
  return percent ? Number(percent.replace(',', '.')) : null;
}

/** Returns the concentration printed beside the name in `range`. A band ("<5%") gives null. */
export function findStatedPercent(text: string, { start, end }: TextRange): number | null {
  const textBefore = text.slice(Math.max(start - CONTEXT_LENGTH, 0), start);
  const textAfter = text.slice(end, end + CONTEXT_LENGTH);
  const tableRow = text.slice(start, end) + textAfter.replace(/(?:\n|, )[^]*/, '');

  const percentAfter = NEXT_ITEM_PERCENT.test(textAfter)
    ? null
    : parsePercent(PERCENT_AFTER_NAME.exec(textAfter));
  const percent = percentAfter ?? parsePercent(PERCENT_BEFORE_NAME.exec(textBefore));
  // "With 100% lemon oil" and "vinegar (100%)" claim purity, not strength.
  const isPurityClaim = percent === 100 && (percentAfter === null || /vinegar/i.test(text.slice(start, end)));
  return isPurityClaim ? null : (percent ?? parsePercent(TABLE_COLUMN.exec(tableRow)));
}

/** Returns a strength that is not printed beside an ingredient: "6% acidity", or any in the product name. */
export function findProductStrength(labelText: string, productName: string): number | null {
  return parsePercent(ANY_PERCENT.exec(productName)) ?? parsePercent(STRENGTH.exec(labelText));
}

/** Detects the bands of an EU detergent label: "<5%", "5-15%", "15-30%", "30% and more". */
export function hasPercentageBands(text: string): boolean {
  return PERCENTAGE_BANDS.some((pattern) => pattern.test(text));
}
