import type { LabelIngredient } from './collectIngredients';
import { createPhraseMatcher } from './createPhraseMatcher';
import { PRODUCT_TYPE_RULES, type ProductType, type ProductTypeRule } from './productTypes';
import { removeNegatedMatches } from './removeNegatedMatches';
import type { TokenizedText } from './tokenizeLabel';

const matchLabelTypes = createPhraseMatcher(() =>
  PRODUCT_TYPE_RULES.map(({ type, phrases }) => ({ value: type, phrases })),
);
const matchNameTypes = createPhraseMatcher(() =>
  PRODUCT_TYPE_RULES.map(({ type, phrases, nameKeywords }) => ({
    value: type,
    phrases: `${phrases}|${nameKeywords}`,
  })),
);

function findTypes({ text, tokens }: TokenizedText, matchTypes: typeof matchLabelTypes): ProductType[] {
  const matches = matchTypes(tokens);
  return matches.length === 0 ? [] : removeNegatedMatches(text, matches).map((match) => match.value);
}

/** A laundry packet is mostly detergent, in a soluble film. A dishwasher packet starts with a salt. */
function hasLaundryPacketFormula(ingredients: LabelIngredient[]): boolean {
  return (
    ingredients.slice(0, 2).some(({ family }) => family === 'surfactant') &&
    ingredients[0]?.family !== 'water' &&
    // A laundry sheet lists the film first.
    ingredients.findIndex(({ name }) => name === 'polyvinyl alcohol') > 0
  );
}

/** A drain product of this kind digests waste, and has none of a drain opener's corrosives. */
function hasEnzymeFormula(ingredients: LabelIngredient[]): boolean {
  return (
    ingredients.some(({ name }) => name === 'protease' || name === 'bacillus ferment') &&
    !ingredients.some(({ family }) => ['strongAcid', 'strongAlkali', 'chlorineBleach'].includes(family))
  );
}

/** Returns the types that the product's name and label text state. */
export function findStatedProductTypes(label: TokenizedText, productName: TokenizedText): ProductType[] {
  return [...findTypes(productName, matchNameTypes), ...findTypes(label, matchLabelTypes)];
}

/** Returns the first rule for `statedTypes` or for the type that `ingredients` imply. */
export function selectProductTypeRule(
  statedTypes: ProductType[],
  ingredients: LabelIngredient[],
): ProductTypeRule | null {
  const types = new Set(statedTypes);
  if (hasLaundryPacketFormula(ingredients)) types.add('laundryPacket');
  if (hasEnzymeFormula(ingredients)) types.delete('drainOpener');
  return PRODUCT_TYPE_RULES.find((rule) => types.has(rule.type)) ?? null;
}
