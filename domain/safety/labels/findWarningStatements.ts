import type { LabelFinding } from '@/types/safety';
import { createPhraseMatcher } from './createPhraseMatcher';
import type { TextRange, TokenizedText } from './tokenizeLabel';
import { WARNING_STATEMENTS, type WarningStatement } from './warningStatements';

/** Longer phrases that contain a warning's words without being that warning. */
const NEUTRAL_PHRASES = [
  'corrosive to metals|corrosive to metal|harsh or corrosive',
  'poison center|poison centre|poison control|poison help|poison information|poison hotline|poison line',
  'call poison|contact poison|local poison|regional poison|nearest poison|poison unit|poison ivy',
];

const CONTEXT_LENGTH = 24;
const NEGATION_PREFIX = /(?:\b(?:non|no|anti|without)[- ]|(?:\bnot|n['’]t)\s(?:an? |classified as )?)$/i;
/** New Zealand's poison line is "0800 POISON". */
const PHONE_NUMBER_PREFIX = /\b0800 $/;
/** Follows a data sheet's heading: "Serious eye damage/eye irritation", "Aspiration hazard: not classified". */
const HEADING_SUFFIX = /^(?: ?\/ ?(?:eye )?irritation|[ :-]+not (?:classified|applicable))/i;

const matchStatements = createPhraseMatcher<WarningStatement | null>(() => [
  ...WARNING_STATEMENTS.map((statement) => ({ phrases: statement.phrases.join('|'), value: statement })),
  { phrases: NEUTRAL_PHRASES.join('|'), value: null },
]);

function isAsserted(text: string, { start, end }: TextRange): boolean {
  const textBefore = text.slice(Math.max(start - CONTEXT_LENGTH, 0), start);
  const textAfter = text.slice(end, end + CONTEXT_LENGTH);
  return (
    !NEGATION_PREFIX.test(textBefore) &&
    !PHONE_NUMBER_PREFIX.test(textBefore) &&
    !HEADING_SUFFIX.test(textAfter)
  );
}

export function findWarningStatements({ text, tokens }: TokenizedText): LabelFinding[] {
  const matchedStatements = new Set(
    matchStatements(tokens)
      .filter((match) => isAsserted(text, match))
      .map((match) => match.value),
  );
  return WARNING_STATEMENTS.filter(
    (statement) => matchedStatements.has(statement) || statement.classificationPattern?.test(text),
  );
}
