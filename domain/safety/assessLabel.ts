import type { FlaggedIngredient, LabelAssessment, LabelFinding, ProductLabel } from '@/types/safety';
import type { IngredientFamily } from './ingredients/types';
import { analyzeLabel } from './labels/analyzeLabel';
import { checkListCompleteness } from './labels/checkListCompleteness';
import type { LabelIngredient } from './labels/collectIngredients';
import { findWarningStatements } from './labels/findWarningStatements';
import { removeDuplicates } from './labels/removeDuplicates';
import { getStrictestRating, isSafeForBoth, sortWorstFirst } from './ratings';

/** A label can list dozens of these, so each family is one finding instead of a flag per ingredient. */
const SUMMARY_TITLES = new Map<IngredientFamily, string>([
  ['aromaChemical', 'Scent chemicals'],
  ['additive', 'Other additives'],
]);
const MAX_SUMMARY_NAME_COUNT = 4;

function getFlags(ingredients: LabelIngredient[]): FlaggedIngredient[] {
  const flags = ingredients
    .filter((ingredient) => !isSafeForBoth(ingredient) && !SUMMARY_TITLES.has(ingredient.family))
    .map(({ printedName, reason, petRating, childRating }) => ({
      ingredient: printedName,
      reason,
      rating: getStrictestRating([petRating, childRating]),
    }));
  return removeDuplicates(sortWorstFirst(flags), (flag) => flag.ingredient);
}

function formatNames(ingredients: LabelIngredient[]): string {
  const names = [...new Set(ingredients.map((ingredient) => ingredient.printedName))];
  const shownNames = names.slice(0, MAX_SUMMARY_NAME_COUNT).join('; ');
  const omittedCount = names.length - MAX_SUMMARY_NAME_COUNT;
  return omittedCount > 0 ? `${shownNames} and ${omittedCount} more` : shownNames;
}

function summarizeMinorIngredients(ingredients: LabelIngredient[]): LabelFinding[] {
  return [...SUMMARY_TITLES].flatMap(([family, title]) => {
    const members = ingredients.filter((ingredient) => ingredient.family === family);
    if (!members[0]) return [];
    return { title, reason: `${formatNames(members)}. ${members[0].reason}`, rating: 'caution' };
  });
}

/** Rates a product by the strictest of its ingredients, warning statements, type and gaps in its list. */
export function assessLabel(input: ProductLabel): LabelAssessment {
  const { parsedText, ingredients, productTypeRule } = analyzeLabel(input);
  const completeness = checkListCompleteness(parsedText);
  const findings = [
    ...findWarningStatements(parsedText),
    ...(productTypeRule ? [productTypeRule] : []),
    ...completeness.findings,
    ...summarizeMinorIngredients(ingredients),
  ].map(({ title, reason, rating }) => ({ title, reason, rating }));
  const findingRatings = findings.map((finding) => finding.rating);

  return {
    petRating: getStrictestRating([...findingRatings, ...ingredients.map(({ petRating }) => petRating)]),
    childRating: getStrictestRating([
      ...findingRatings,
      ...ingredients.map(({ childRating }) => childRating),
    ]),
    flagged: getFlags(ingredients),
    findings: sortWorstFirst(findings),
    unknownIngredients: completeness.unknownIngredients,
  };
}
