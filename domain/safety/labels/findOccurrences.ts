import type { IngredientEntry, IngredientFamily } from '@/domain/safety/ingredients/types';
import { isSafeForBoth } from '@/domain/safety/ratings';
import type { IngredientMention } from './findIngredientMentions';
import { getPrintedName } from './getPrintedName';
import type { IngredientList } from './parseLabelText';
import { findStatedPercent, hasPercentageBands } from './percentages';
import { isWater, type Item } from './splitItems';

/** One mention of an ingredient, with what its position says about the concentration. */
export interface Occurrence {
  entry: IngredientEntry;
  printedName: string;
  statedPercent: number | null;
  estimatedPercent: number;
}

/** The concentration assumed for a main ingredient whose label states none. */
export const MAIN_INGREDIENT_PERCENT = { diluted: 5, undiluted: 100 };
/** An item with more words than this outside its mentions is a phrase, not one name. */
const MAX_UNMATCHED_TOKEN_COUNT = 5;
/** How many mentions apart a substance and its function can be. The limit keeps the search linear. */
const MAX_NEIGHBOR_DISTANCE = 2;
/** Matches before or at the start of a parenthesis, but not inside one: "(softener and builder)". */
const CONJUNCTION = /^[^(]*\(?\b(?:and|with|plus)\b/i;
/** Prose uses these families' names in other senses: "rinse with soap and water", "a green clean". */
const LIST_ONLY_FAMILIES: IngredientFamily[] = [
  'additive',
  'aromaChemical',
  'inert',
  'surfactant',
  'undisclosed',
  'water',
];

function getFamily(mention: IngredientMention): IngredientFamily {
  return mention.value.group.family;
}

/** Detects a function that only describes its `neighbor`: "glycerin (solvent)", "nonionic polyester". */
function isDescription(text: string, mention: IngredientMention, neighbor: IngredientMention): boolean {
  if (getFamily(mention) !== 'undisclosed' || getFamily(neighbor) === 'undisclosed') return false;
  const gap = text.slice(Math.min(mention.end, neighbor.end), Math.max(mention.start, neighbor.start));
  return !CONJUNCTION.test(gap) && (gap.includes('(') || !isSafeForBoth(neighbor.value.group));
}

function getSubstanceMentions(text: string, { mentions }: Item): IngredientMention[] {
  return mentions.filter((mention, index) => {
    const neighbors = mentions.slice(
      Math.max(index - MAX_NEIGHBOR_DISTANCE, 0),
      index + MAX_NEIGHBOR_DISTANCE + 1,
    );
    return !neighbors.some((neighbor) => isDescription(text, mention, neighbor));
  });
}

function isSingleName({ tokens, mentions }: Item): boolean {
  const unmatchedTokenCount = tokens.length - mentions.flatMap((mention) => mention.tokens).length;
  return unmatchedTokenCount <= MAX_UNMATCHED_TOKEN_COUNT && new Set(mentions.map(getFamily)).size === 1;
}

function getMainIngredientPercent(text: string, { kind, items }: IngredientList, hasBands: boolean): number {
  // An incomplete list leaves out water, so its absence shows nothing.
  const isIncomplete = hasBands || kind === 'containsList' || kind === 'partialList';
  const hasWater = items.some(
    (item) => isWater(item) || /water|vinegar|solution/i.test(text.slice(item.start, item.end)),
  );
  return isIncomplete || hasWater ? MAIN_INGREDIENT_PERCENT.diluted : MAIN_INGREDIENT_PERCENT.undiluted;
}

/** Returns the occurrences in `lists`, whose items are taken to be in descending order of concentration. */
export function findListOccurrences(text: string, lists: IngredientList[]): Occurrence[] {
  const hasBands = hasPercentageBands(text);
  return lists.flatMap((list) => {
    const mainPercent = getMainIngredientPercent(text, list, hasBands);
    const itemIndexes = new Map(
      list.items.filter((item) => !isWater(item)).map((item, index) => [item, index]),
    );
    return list.items.flatMap((item) => {
      const itemIndex = itemIndexes.get(item) ?? Infinity;
      const itemName = isSingleName(item) ? getPrintedName(text, item) : null;
      return getSubstanceMentions(text, item).map((mention) => ({
        entry: mention.value,
        printedName: itemName ?? getPrintedName(text, mention),
        statedPercent: findStatedPercent(text, mention),
        estimatedPercent: itemIndex < (mention.value.group.mainItemCount ?? 1) ? mainPercent : 0,
      }));
    });
  });
}

/** A label singles out an ingredient in its prose or product name only when it is a main one. */
export function findProseOccurrences(text: string, mentions: IngredientMention[]): Occurrence[] {
  return mentions
    .filter((mention) => !LIST_ONLY_FAMILIES.includes(getFamily(mention)))
    .map((mention) => ({
      entry: mention.value,
      printedName: getPrintedName(text, mention),
      statedPercent: findStatedPercent(text, mention),
      estimatedPercent: MAIN_INGREDIENT_PERCENT.diluted,
    }));
}
