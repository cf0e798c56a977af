import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount, joinCaption } from '@/domain/text';
import type { Recipe } from '@/types/recipe';
import { appearanceByCategory } from './categoryAppearance';

export function RecipeRow({ recipe }: { recipe: Recipe }): ReactNode {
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
