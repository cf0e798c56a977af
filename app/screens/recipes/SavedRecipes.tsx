import type { ReactNode } from 'react';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { useListRecipesInfiniteQuery } from '@/store/recipes/recipeEndpoints';
import { RecipeRow } from './RecipeRow';

export function SavedRecipes({ onMakeRecipe }: { onMakeRecipe: () => void }): ReactNode {
  const query = useListRecipesInfiniteQuery();

  const emptyState = (
    <EmptyState
      illustration="flask"
      title="No saved recipes yet"
      message="Recipes you save stay here, even offline."
      action={{ label: 'Make a recipe', onPress: onMakeRecipe }}
    />
  );

  return (
    <CardList
      sections={[{ data: query.data?.pages.flat() ?? [] }]}
      renderRow={(recipe) => <RecipeRow recipe={recipe} />}
      emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
      onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
    />
  );
}
