import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function RecipesScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Recipes" />}>
      <EmptyState illustration="flask" title="No saved recipes" message="Recipes you save appear here." />
    </Screen>
  );
}
