import { createFailure, createSuccess } from '@/domain/result';
import { findRecipeViolations, type RecipeConstraints } from '@/domain/safety/findRecipeViolations';
import { normalizeLine } from '@/domain/text';
import type { RecipeContent } from '@/types/recipe';
import type { Result } from '@/types/result';

function normalizeLines(lines: string[]): string[] {
  return lines.map(normalizeLine).filter(Boolean);
}

/** Drops blank lines from the model's recipe, and returns it only when it is complete and has no violation. */
export function checkRecipeOutput(
  output: RecipeContent,
  constraints: RecipeConstraints,
): Result<RecipeContent> {
  const recipe = {
    title: normalizeLine(output.title),
    ingredients: output.ingredients.map(({ name, amount }) => ({
      name: normalizeLine(name),
      amount: normalizeLine(amount),
    })),
    steps: normalizeLines(output.steps),
    tips: normalizeLines(output.tips),
    warnings: normalizeLines(output.warnings),
  };
  const isComplete =
    recipe.title !== '' && recipe.steps.length > 0 && recipe.ingredients.every(({ name }) => name !== '');
  if (!isComplete) return createFailure({ kind: 'invalidOutput' });
  if (findRecipeViolations(recipe, constraints).length > 0) return createFailure({ kind: 'unsafeOutput' });
  return createSuccess(recipe);
}
