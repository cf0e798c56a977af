import { CAS_NUMBER } from './cleanLabelText';
import type { IngredientMention } from './findIngredientMentions';
import type { TextRange, Token } from './tokenizeLabel';
import { isFiller, isModifier } from './vocabulary';

/** The text between two separators: in a list, one ingredient. The range spans its tokens. */
export interface Item extends TextRange {
  tokens: Token[];
  mentions: IngredientMention[];
}

export type MentionsByToken = Map<Token, IngredientMention>;

/** The later parts of an inverted name, as in "Fatty acids, C12-18, methyl esters, sodium salts". */
const NAME_CONTINUATION =
  /^(?:reaction products|(?:co)?polymers? with|telomer|compds|hydrotreated)|^(?:(?:eth|prop)oxylated|sulfonated|branched|homopolymer|chlorides|oxides|liqu[ei]fied|sweet(?:ened)?|sour|extract|coco|light|heavy)$|(?:salts|ium salt|esters?|derivs|derivatives|yl)$/i;

/** Claims, strengths and table headings that sit among ingredients. */
const ANNOTATION = new RegExp(
  [
    '^(?:biodegradable|hypoallergenic|vegan|unscented|non-?(?:toxic|corrosive|caustic|abrasive|flammable)|[a-z]+[- ]free|no [a-z]+)$',
    '^(?:contents|acidity|solution|usp|food grade|also|and)$',
    '^(?:components? |common name and synonyms )?cas\\b\\D*$',
  ].join('|'),
  'i',
);

function appendItem(item: Item, nextItem: Item): void {
  item.end = nextItem.end;
  item.tokens.push(...nextItem.tokens);
  item.mentions.push(...nextItem.mentions);
}

function splitAtSeparators(tokens: Token[], mentionsByToken: MentionsByToken): Item[] {
  const items: Item[] = [];
  for (const token of tokens) {
    const mention = mentionsByToken.get(token);
    const startsMention = mention?.start === token.start;
    const tokenItem = {
      start: token.start,
      end: token.end,
      tokens: [token],
      mentions: startsMention ? [mention] : [],
    };
    const item = items.at(-1);
    if (item && (token.boundary === 'none' || (mention && !startsMention))) appendItem(item, tokenItem);
    else items.push(tokenItem);
  }
  return items;
}

function joinItems(items: Item[], isSameItem: (item: Item, nextItem: Item) => boolean): Item[] {
  const joinedItems: Item[] = [];
  items.forEach((item, index) => {
    const previousItem = items[index - 1];
    const joinedItem = joinedItems.at(-1);
    if (previousItem && joinedItem && isSameItem(previousItem, item)) appendItem(joinedItem, item);
    else joinedItems.push({ ...item, tokens: [...item.tokens], mentions: [...item.mentions] });
  });
  return joinedItems;
}

function isWrappedName(item: Item, nextItem: Item): boolean {
  return (
    nextItem.tokens[0]?.boundary === 'line' && item.mentions.length === 0 && item.tokens.every(isModifier)
  );
}

/** Splits a section's `tokens` into items, and omits those that name no substance. */
export function splitItems(text: string, tokens: Token[], mentionsByToken: MentionsByToken): Item[] {
  const unwrappedItems = joinItems(splitAtSeparators(tokens, mentionsByToken), isWrappedName);
  const items = joinItems(unwrappedItems, (_, { start, end }) =>
    NAME_CONTINUATION.test(text.slice(start, end)),
  );
  return items.filter(
    ({ start, end, mentions }) => mentions.length > 0 || !ANNOTATION.test(text.slice(start, end)),
  );
}

/** Returns true when the table accounts for every word of `item`. */
export function isFullyRecognized(item: Item): boolean {
  const matchedTokens = new Set(item.mentions.flatMap((mention) => mention.tokens));
  // In "water and mineral salts" the words after the conjunction are an ingredient of their own.
  const conjunctionIndex = item.tokens.findLastIndex(({ key }) => key === 'and' || key === 'with');
  return (
    item.tokens.slice(conjunctionIndex + 1).some((token) => matchedTokens.has(token)) &&
    item.tokens.every(
      (token) =>
        matchedTokens.has(token) || isModifier(token) || isFiller(token) || CAS_NUMBER.test(token.key),
    )
  );
}

export function isWater({ mentions }: Item): boolean {
  return mentions.length > 0 && mentions.every(({ value }) => value.group.family === 'water');
}
