import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { formatCount, joinCaption } from '@/domain/text';
import { useListRecipesInfiniteQuery } from '@/store/recipes/recipeEndpoints';
import type { Recipe } from '@/types/recipe';
import { appearanceByCategory } from './categoryAppearance';

function RecipeRow({ recipe }: { recipe: Recipe }): ReactNode {
  const navigation = useNavigation();
  const { label, icon, tone } = appearanceByCategory[recipe.category];
  return (
    <ListRow
      title={recipe.title}
      caption={joinCaption(recipe.surface ?? label, formatCount(recipe.ingredients.length, 'ingredient'))}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('RecipeDetail', { recipe })}
    />
  );
}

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
