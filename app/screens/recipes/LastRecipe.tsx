import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDeleteRecipeMutation } from '@/store/recipes/recipeEndpoints';
import type { Recipe } from '@/types/recipe';
import { RecipeRow } from './RecipeRow';

/** Links to the latest generated recipe, saved or not, until the user deletes it. */
export function LastRecipe({ recipe }: { recipe: Recipe }): ReactNode {
  // RecipeActions runs the mutation with the same fixedCacheKey.
  const [, { isSuccess: isDeleted }] = useDeleteRecipeMutation({ fixedCacheKey: recipe.id });
  if (isDeleted) return null;

  return (
    <>
      <SectionHeading title="Your last recipe" />
      <ListCard>
        <RecipeRow recipe={recipe} />
      </ListCard>
    </>
  );
}
