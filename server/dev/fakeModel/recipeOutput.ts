import { recipesByCategory, soapSpray, unsafeOutput, waterOnlyOutput, type RecipeOutput } from './recipes.ts';
import type { AiScenario } from './scenarios.ts';

/** Returns the category's canned recipe, or a milder one when `avoid` or `surface` rules it out. */
export function buildRecipeOutput(
  { category, surface = '', avoid }: { category: string; surface?: string; avoid: string[] },
  scenario: AiScenario,
): RecipeOutput {
  if (scenario === 'unsafeRecipe') return unsafeOutput;
  const constraints = [surface, ...avoid].join('\n');
  const candidates = [recipesByCategory[category] ?? soapSpray, soapSpray];
  return (
    candidates.find(({ exclusionPattern }) => !exclusionPattern.test(constraints))?.output ?? waterOnlyOutput
  );
}
