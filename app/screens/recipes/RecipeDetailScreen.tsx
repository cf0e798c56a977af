import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { formatRecipeText } from '@/domain/recipes/formatRecipeText';
import type { StackScreenProps } from '@/types/navigation';
import { RecipeActions } from './RecipeActions';
import { RecipeHeading } from './RecipeHeading';
import { RecipeSections } from './RecipeSections';
import { RecipeWarnings } from './RecipeWarnings';

export function RecipeDetailScreen({ route }: StackScreenProps<'RecipeDetail'>): ReactNode {
  const { recipe } = route.params;
  const { shareSheet } = useServices();

  const shareButton = (
    <IconButton
      icon="export-variant"
      label="Share recipe"
      onPress={() => shareSheet.shareText(formatRecipeText(recipe))}
    />
  );

  return (
    <Screen header={<StackHeader actions={shareButton} />} footer={<RecipeActions recipe={recipe} />}>
      <RecipeHeading recipe={recipe} />
      {recipe.warnings.length > 0 && <RecipeWarnings warnings={recipe.warnings} />}
      <RecipeSections recipe={recipe} />
    </Screen>
  );
}
