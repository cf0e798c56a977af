import { findIngredientMentions, type IngredientMention } from './findIngredientMentions';
import { findMisspelledIngredient } from './findMisspelledIngredient';
import { isFullyRecognized, splitItems, type Item, type MentionsByToken } from './splitItems';
import { splitSections, type SectionKind } from './splitSections';
import { tokenizeLabel, type TokenizedText } from './tokenizeLabel';

export interface IngredientList {
  kind: SectionKind;
  items: Item[];
}

export interface ParsedText extends TokenizedText {
  lists: IngredientList[];
  /** Ingredients that are named outside every list. */
  proseMentions: IngredientMention[];
}

function correctSpelling(item: Item): Item {
  const entry = item.mentions.length === 0 ? findMisspelledIngredient(item.tokens) : undefined;
  if (!entry) return item;
  return { ...item, mentions: [{ value: entry, start: item.start, end: item.end, tokens: item.tokens }] };
}

function isMostlyRecognized(items: Item[]): boolean {
  return items.length > 0 && items.filter(isFullyRecognized).length >= items.length / 2;
}

/** Returns true when `sections` are an ingredient list that was typed or photographed without its heading. */
function isListWithoutHeading(sections: IngredientList[]): boolean {
  if (sections.some(({ kind }) => kind === 'fullList' || kind === 'partialList')) return false;
  return (
    sections.length === 1 ||
    sections.some(({ kind, items }) => kind === 'unmarked' && items.some(isFullyRecognized))
  );
}

/** Separates the ingredient lists in `rawText` from its directions, warnings and claims. */
export function parseLabelText(rawText: string): ParsedText {
  const tokenizedText = tokenizeLabel(rawText);
  const mentionsByToken: MentionsByToken = new Map();
  for (const mention of findIngredientMentions(tokenizedText)) {
    for (const token of mention.tokens) mentionsByToken.set(token, mention);
  }
  const sections = splitSections(tokenizedText).map(({ kind, tokens }) => ({
    kind,
    items: splitItems(tokenizedText.text, tokens, mentionsByToken).map(correctSpelling),
  }));
  const isHeadingMissing = isListWithoutHeading(sections);

  const lists: IngredientList[] = [];
  const proseMentions: IngredientMention[] = [];
  let openList: IngredientList | null = null;
  for (const { kind, items } of sections) {
    if (kind === 'unmarked' && openList) {
      // OCR often reads a comma as a full stop, so only prose or a heading ends a list.
      openList.items.push(...items);
    } else if (kind === 'prose' || (kind === 'unmarked' && !isHeadingMissing && !isMostlyRecognized(items))) {
      openList = null;
      proseMentions.push(...items.flatMap((item) => item.mentions));
    } else {
      openList = { kind, items };
      lists.push(openList);
    }
  }
  return { ...tokenizedText, lists, proseMentions };
}
