import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useShowToast } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { isSaved } from '@/store/isSaved';
import {
  useDeleteRecipeMutation,
  useIsRecipeSavedQuery,
  useSaveRecipeMutation,
} from '@/store/recipes/recipeEndpoints';
import type { Recipe } from '@/types/recipe';

export function RecipeActions({ recipe }: { recipe: Recipe }): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { currentData: isRecipeSaved, isLoading } = useIsRecipeSavedQuery(recipe.id);
  const [saveRecipe, saveState] = useSaveRecipeMutation();
  // LastRecipe reads the result through the same fixedCacheKey.
  const [deleteRecipe, deleteState] = useDeleteRecipeMutation({ fixedCacheKey: recipe.id });
  useAnnouncement(saveState.isSuccess ? 'Recipe saved' : undefined);

  /** An unsaved recipe has no record to restore, so Undo reopens the screen. */
  function undoDeletion(): void {
    deleteState.reset();
    if (isRecipeSaved) void saveRecipe(recipe);
    else navigation.navigate('RecipeDetail', { recipe });
  }

  async function deleteWithUndo(): Promise<void> {
    if (!(await isSaved(deleteRecipe(recipe.id)))) return;
    navigation.goBack();
    showToast({ message: 'Recipe deleted', action: { label: 'Undo', onPress: undoDeletion } });
  }

  return (
    <ActionBar>
      <ButtonRow>
        <Button label="Delete" variant="secondary" isDisabled={isLoading} onPress={deleteWithUndo} />
        <Button
          label={isRecipeSaved ? 'Saved' : 'Save'}
          icon={isRecipeSaved ? 'bookmark-check' : 'bookmark-outline'}
          isDisabled={isLoading || isRecipeSaved}
          onPress={() => isSaved(saveRecipe(recipe))}
        />
      </ButtonRow>
    </ActionBar>
  );
}
