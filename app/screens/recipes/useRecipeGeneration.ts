import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useShowToast } from '@/context/ToastContext';
import type { RecipeOptions } from '@/domain/recipes/recipeForm';
import { useAppDispatch } from '@/hooks/useStore';
import { generateRecipe } from '@/store/recipes/generateRecipe';
import type { Recipe } from '@/types/recipe';
import type { Failure } from '@/types/result';

interface RecipeGeneration {
  requestRecipe: (options: RecipeOptions) => Promise<void>;
  lastRecipe: Recipe | null;
  /** The failure of the latest request. */
  failure: Failure | null;
}

/** Opens each generated recipe, or links to it from a toast when the user has left the screen. */
export function useRecipeGeneration(): RecipeGeneration {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [lastRecipe, setLastRecipe] = useState<Recipe | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  function presentRecipe(recipe: Recipe): void {
    setLastRecipe(recipe);
    const openRecipe = (): void => navigation.navigate('RecipeDetail', { recipe });
    if (navigation.isFocused()) openRecipe();
    else showToast({ message: 'Your recipe is ready.', action: { label: 'Open', onPress: openRecipe } });
  }

  async function requestRecipe(options: RecipeOptions): Promise<void> {
    setFailure(null);
    const result = await dispatch(generateRecipe(options));
    if (result.ok) presentRecipe(result.value);
    else if (result.failure.kind !== 'cancelled') setFailure(result.failure);
  }

  return { requestRecipe, lastRecipe, failure };
}
