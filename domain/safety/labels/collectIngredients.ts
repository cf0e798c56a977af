import type { Hazard, IngredientFamily } from '@/domain/safety/ingredients/types';
import { findIngredientMentions } from './findIngredientMentions';
import {
  findListOccurrences,
  findProseOccurrences,
  MAIN_INGREDIENT_PERCENT,
  type Occurrence,
} from './findOccurrences';
import type { ParsedText } from './parseLabelText';
import { findProductStrength } from './percentages';
import type { ProductType } from './productTypes';
import { removeDuplicates } from './removeDuplicates';
import type { TokenizedText } from './tokenizeLabel';

export interface LabelIngredient extends Hazard {
  /** The name in the ingredient table. */
  name: string;
  printedName: string;
  family: IngredientFamily;
  /** The stated concentration, an estimate for a main ingredient, or 0 for a minor one. */
  percent: number;
}

const ACETIC_ACID = 'acetic acid';
/** Assumed for acetic acid as a main ingredient of a product that doesn't call itself vinegar. */
const ACETIC_ACID_CLEANER_PERCENT = 10;

/** Acetic acid is sold at 5% to 75% under one ingredient list, so the rest of the label decides. */
function applyVinegarStrength(
  occurrences: Occurrence[],
  labelText: string,
  productName: string,
): Occurrence[] {
  const strength = findProductStrength(labelText, productName);
  const minMainPercent = /vinegar/i.test(`${productName} ${labelText}`) ? 0 : ACETIC_ACID_CLEANER_PERCENT;
  return occurrences.map((occurrence) => {
    if (occurrence.entry.name !== ACETIC_ACID) return occurrence;
    const { statedPercent, estimatedPercent } = occurrence;
    return {
      ...occurrence,
      statedPercent: statedPercent ?? strength,
      estimatedPercent: estimatedPercent > 0 ? Math.max(estimatedPercent, minMainPercent) : 0,
    };
  });
}

/** In a drain opener or oven cleaner, a strong acid or alkali is a main ingredient wherever it is listed. */
function applyProductTypes(occurrences: Occurrence[], productTypes: ProductType[]): Occurrence[] {
  if (!productTypes.includes('drainOpener') && !productTypes.includes('ovenCleaner')) return occurrences;
  return occurrences.map((occurrence) => {
    const { family } = occurrence.entry.group;
    if (family !== 'strongAcid' && family !== 'strongAlkali') return occurrence;
    return {
      ...occurrence,
      estimatedPercent: Math.max(occurrence.estimatedPercent, MAIN_INGREDIENT_PERCENT.diluted),
    };
  });
}

function getMaxPercents(
  occurrences: Occurrence[],
  field: 'statedPercent' | 'estimatedPercent',
): Map<string, number> {
  const percentsByName = new Map<string, number>();
  for (const occurrence of occurrences) {
    const { name } = occurrence.entry;
    const percent = occurrence[field];
    if (percent !== null) percentsByName.set(name, Math.max(percent, percentsByName.get(name) ?? 0));
  }
  return percentsByName;
}

function rateOccurrence(
  { entry: { name, group }, printedName }: Occurrence,
  percent: number,
): LabelIngredient {
  const { petRating, childRating, reason } =
    group.thresholds?.findLast(({ minPercent }) => percent >= minPercent) ?? group;
  return { name, printedName, family: group.family, percent, petRating, childRating, reason };
}

/** Returns the ingredients of `label` and `productName`, each rated at its highest concentration. */
export function collectIngredients(
  label: ParsedText,
  productName: TokenizedText,
  productTypes: ProductType[],
): LabelIngredient[] {
  const listed = findListOccurrences(label.text, label.lists);
  const unlisted = [
    ...findProseOccurrences(label.text, label.proseMentions),
    ...findProseOccurrences(productName.text, findIngredientMentions(productName)),
  ];
  const occurrences = applyVinegarStrength(
    applyProductTypes([...listed, ...unlisted], productTypes),
    label.text,
    productName.text,
  );
  const statedPercents = getMaxPercents(occurrences, 'statedPercent');
  const estimatedPercents = getMaxPercents(occurrences, 'estimatedPercent');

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
