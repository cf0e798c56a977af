import type { Hazard, IngredientEntry, IngredientFamily } from '@/domain/safety/ingredients/types';

import { findIngredientMentions, type IngredientMention } from './findIngredientMentions';
import { findAcidityPercent, findStatedPercent } from './findStatedPercent';
import { getPrintedName } from './getPrintedName';
import type { IngredientList, ParsedText } from './parseLabelText';
import { removeDuplicates } from './removeDuplicates';
import type { Item } from './splitItems';
import type { TokenizedText } from './tokenizeLabel';

export interface LabelIngredient extends Hazard {
  /** The name in the ingredient table. */
  name: string;
  printedName: string;
  family: IngredientFamily;
  /** The stated concentration, an estimate for a main ingredient, or 0 for a minor one. */
  percent: number;
}

interface Occurrence {
  entry: IngredientEntry;
  printedName: string;
  statedPercent: number | null;
  estimatedPercent: number;
}

/** The concentration assumed for a main ingredient whose label states none. */
const MAIN_INGREDIENT_PERCENT = { diluted: 5, undiluted: 100 };
const MAX_NAME_TOKEN_COUNT = 10;
const CONJUNCTION = /\b(?:and|with|plus)\b|[&+] /i;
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

export function isWater(item: Item): boolean {
  return item.mentions.length > 0 && item.mentions.every((mention) => getFamily(mention) === 'water');
}

/** Omits a function that only describes a named ingredient, as in "glycerin (solvent)". */
function getSubstanceMentions(itemText: string, item: Item): IngredientMention[] {
  const namedMentions = item.mentions.filter((mention) => getFamily(mention) !== 'undisclosed');
  const isDescription = namedMentions.length > 0 && itemText.includes('(') && !CONJUNCTION.test(itemText);
  return isDescription ? namedMentions : item.mentions;
}

function getListOccurrences(text: string, { kind, items }: IngredientList): Occurrence[] {
  const isDiluted =
    kind === 'containsList' ||
    kind === 'partialList' ||
    items.some((item) => isWater(item) || /water|vinegar|solution/i.test(text.slice(item.start, item.end)));
  const mainPercent = isDiluted ? MAIN_INGREDIENT_PERCENT.diluted : MAIN_INGREDIENT_PERCENT.undiluted;

  let precedingItemCount = 0;
  return items.flatMap((item) => {
    const itemIndex = isWater(item) ? Infinity : precedingItemCount++;
    const itemText = text.slice(item.start, item.end);
    const mentions = getSubstanceMentions(itemText, item);
    const isOneName =
      item.tokens.length <= MAX_NAME_TOKEN_COUNT && new Set(item.mentions.map(getFamily)).size === 1;
    return mentions.map((mention) => ({
      entry: mention.value,
      printedName: getPrintedName(text, isOneName ? item : mention),
      statedPercent: findStatedPercent(text, mention),
      estimatedPercent: itemIndex < (mention.value.group.mainItemCount ?? 1) ? mainPercent : 0,
    }));
  });
}

/** A label singles out an ingredient in its prose or product name only when it is a main one. */
function getProseOccurrences(text: string, mentions: IngredientMention[]): Occurrence[] {
  return mentions
    .filter((mention) => !LIST_ONLY_FAMILIES.includes(getFamily(mention)))
    .map((mention) => ({
      entry: mention.value,
      printedName: getPrintedName(text, mention),
      statedPercent: findStatedPercent(text, mention),
      estimatedPercent: MAIN_INGREDIENT_PERCENT.diluted,
    }));
}

function rateOccurrence(
  { entry: { name, group }, printedName }: Occurrence,
  percent: number,
): LabelIngredient {
  const { petRating, childRating, reason } =
    group.thresholds?.findLast(({ minPercent }) => percent >= minPercent) ?? group;
  return { name, printedName, family: group.family, percent, petRating, childRating, reason };
}

function getMaxPercents(
  occurrences: Occurrence[],
  field: 'statedPercent' | 'estimatedPercent',
): Map<string, number> {
  const percentsByName = new Map<string, number>();
  for (const { entry, [field]: percent } of occurrences) {
    if (percent !== null)
      percentsByName.set(entry.name, Math.max(percent, percentsByName.get(entry.name) ?? 0));
  }
  return percentsByName;
}

/** Returns the ingredients of `label` and `productName`, each rated at its highest concentration. */
export function collectIngredients(label: ParsedText, productName: TokenizedText): LabelIngredient[] {
  const listed = label.lists.flatMap((list) => getListOccurrences(label.text, list));
  const unlisted = [
    ...getProseOccurrences(label.text, label.proseMentions),
    ...getProseOccurrences(productName.text, findIngredientMentions(productName)),
  ];
  const statedPercents = getMaxPercents([...listed, ...unlisted], 'statedPercent');
  const estimatedPercents = getMaxPercents([...listed, ...unlisted], 'estimatedPercent');
  const acidityPercent = findAcidityPercent(`${productName.text}\n${label.text}`);
  if (acidityPercent !== null) {
    statedPercents.set('acetic acid', Math.max(acidityPercent, statedPercents.get('acetic acid') ?? 0));
  }

  const listedNames = new Set(listed.map(({ entry }) => entry.name));
  return [
    ...removeDuplicates(listed, ({ entry, printedName }) => `${entry.name}|${printedName}`),
    ...removeDuplicates(unlisted, ({ entry }) => entry.name).filter(
      ({ entry }) => !listedNames.has(entry.name),
    ),
  ].map((occurrence) => {
    const { name } = occurrence.entry;
    return rateOccurrence(occurrence, statedPercents.get(name) ?? estimatedPercents.get(name) ?? 0);
  });
}
