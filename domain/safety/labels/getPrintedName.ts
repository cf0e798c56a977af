import { normalizeLine } from '@/domain/text';
import { CAS_NUMBER } from './cleanLabelText';
import type { TextRange } from './tokenizeLabel';

const MAX_NAME_LENGTH = 140;
const CONTEXT_LENGTH = 24;

/** Prefixes that are not tokens: "C.I. ", "C9-11 ", "1,2-", "d-", "(R)-". */
const LEADING_LOCANTS =
  /(?:\bc\.i\. |\bc\d+(?:-c?\d+)?[- ]|(?:\(\w{1,2}\)-|\b(?:\d{1,2}[a-z]?'?|[a-z])[,-])+[([]?)$/i;
/** A number that ends the item: "Laureth-7", "Blue 15:1". */
const TRAILING_NUMBER = /^(?:-|\.? )\d+(?:[/:]\d+)?[a-z]{0,2}(?= ?(?:[,;.](?!\d)|[•|\n)]|$))/i;
/** A CAS number, or "proprietary" in its column, and everything after it. */
const TRAILING_CAS_NUMBER = new RegExp(` \\(?(?:(?:cas\\D{0,8})?${CAS_NUMBER.source}|proprietary$).*`, 'i');

function balanceParentheses(name: string): string {
  const unclosedCount = name.split('(').length - name.split(')').length;
  if (unclosedCount === 0) return name;
  return unclosedCount > 0 ? `${name})` : `(${name}`;
}

/** Returns the name in `range` with its locants ("1,2-", "-7"), but without a concentration or CAS number. */
export function getPrintedName(text: string, { start, end }: TextRange): string {
  if (end - start > MAX_NAME_LENGTH) return `${normalizeLine(text.slice(start, start + MAX_NAME_LENGTH))}…`;

  const prefix = LEADING_LOCANTS.exec(text.slice(Math.max(start - CONTEXT_LENGTH, 0), start))?.[0] ?? '';
  const suffix = TRAILING_NUMBER.exec(text.slice(end, end + CONTEXT_LENGTH))?.[0] ?? '';
  const name = normalizeLine(prefix + text.slice(start, end) + suffix);
  return balanceParentheses(name.replace(/^and /i, '').replace(TRAILING_CAS_NUMBER, ''));
}
