import { checkRecipeOutput } from '@/domain/recipes/checkRecipeOutput';
import type { RecipeOptions } from '@/domain/recipes/recipeForm';
import { createSuccess } from '@/domain/result';
import { createId } from '@/storage/rows';
import { requestAiResult } from '@/store/ai/requestAiResult';
import type { AppThunk } from '@/store/types';
import type { Recipe } from '@/types/recipe';
import type { Result } from '@/types/result';

/** Resolves to a recipe that passed the safety rules. It is not saved. */
export function generateRecipe(options: RecipeOptions): AppThunk<Result<Recipe>> {
  return async (dispatch) => {
    const request = { ...options, surface: options.surface ?? undefined };
    const result = await dispatch(
      requestAiResult({
        sendRequest: (apiClient, context) => apiClient.generateRecipe(request, context),
        checkOutput: (output) => checkRecipeOutput(output, request),
      }),
    );
    if (!result.ok) return result;
    return createSuccess({ ...result.value, ...options, id: createId(), createdAt: Date.now() });
  };
}
