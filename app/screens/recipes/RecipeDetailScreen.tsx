import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { formatRecipeText } from '@/domain/recipes/formatRecipeText';
import type { StackScreenProps } from '@/types/navigation';
import { RecipeActions } from './RecipeActions';
import { RecipeHeading } from './RecipeHeading';
import { RecipeSections } from './RecipeSections';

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
      {recipe.warnings.map((warning, index) => (
        <Banner key={index} tone="warning" icon="alert" title={warning} />
      ))}
      <RecipeSections recipe={recipe} />
    </Screen>
  );
}
