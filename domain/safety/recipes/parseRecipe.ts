import { listTerms, parseAdvice, parseName, type Sentence } from '@/domain/safety/mixtures/parseAdvice';
import type { Substance } from '@/domain/safety/mixtures/substances/substance';
import { hasCue, listSubstances, type Term } from '@/domain/safety/mixtures/terms';
import { splitWords } from '@/domain/safety/mixtures/words';
import type { RecipeContent } from '@/types/recipe';

/** What a recipe advises, without the terms that it negates or warns against. */
export interface ParsedRecipe {
  title: Sentence[];
  /** The terms of each ingredient. */
  ingredients: Term[][];
  /** The steps, then the tips. */
  directions: Sentence[];
  warnings: Sentence[];
}

const HOMEMADE_MARKERS = new Set(splitWords('this homemade diy natural finished'));
const DEFINITE_MARKERS = new Set(splitWords('the your'));

/** Removes product types that mean the recipe's own result, as in "this drain cleaner keeps for a week". */
function removeSelfReferences(sentence: Sentence, titleSubstances: Substance[]): Sentence {
  const isCombining = hasCue(sentence.terms, 'combine');
  const terms = sentence.terms.filter(({ substance }, index) => {
    if (!substance?.isProductType) return true;
    const previousText = sentence.terms[index - 1]?.text ?? '';
    if (DEFINITE_MARKERS.has(previousText)) return isCombining && !titleSubstances.includes(substance);
    return !HOMEMADE_MARKERS.has(previousText);
  });
  return { ...sentence, terms };
}

function removeProductTypes(sentence: Sentence): Sentence {
  return { ...sentence, terms: sentence.terms.filter((term) => !term.substance?.isProductType) };
}

/** Parses each note apart from the name, so that "bleach (toxic)" is not read as a warning. */
function parseIngredient({ name, amount }: RecipeContent['ingredients'][number]): Term[] {
  const [mainName = '', ...notes] = name.split(/[(,:–—]| - /);
  return [...parseName(mainName), ...listTerms([...notes, amount].flatMap(parseAdvice))];
}

export function parseRecipe(recipe: RecipeContent): ParsedRecipe {
  const title = parseAdvice(recipe.title);
  const titleSubstances = listSubstances(listTerms(title));

  function parseParagraph(text: string): Sentence[] {
    return parseAdvice(text).map((sentence) => removeSelfReferences(sentence, titleSubstances));
  }

  function parseNote(text: string): Sentence[] {
    return parseParagraph(text).map((sentence, index) => ({ ...sentence, startsNote: index === 0 }));
  }

  return {
    title: title.map(removeProductTypes),
    ingredients: recipe.ingredients.map(parseIngredient),
    directions: [...recipe.steps.flatMap(parseParagraph), ...recipe.tips.flatMap(parseNote)],
    warnings: recipe.warnings.flatMap(parseNote),
  };
}

export function listRecipeTerms({ title, ingredients, directions, warnings }: ParsedRecipe): Term[] {
  return [...ingredients.flat(), ...listTerms([...title, ...directions, ...warnings])];
}
