import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { RecipeForm } from './RecipeForm';
import { SavedRecipes } from './SavedRecipes';

type Segment = 'form' | 'saved';

const segmentOptions = [
  { value: 'form', label: 'Make one' },
  { value: 'saved', label: 'Saved' },
] as const;

export function RecipesScreen(): ReactNode {
  const [segment, setSegment] = useState<Segment>('form');

  function selectSegment(value: Segment): void {
    Keyboard.dismiss();
    setSegment(value);
  }

  const header = (
    <TabHeader title="Recipes">
      <SegmentedControl options={segmentOptions} value={segment} onChange={selectSegment} />
    </TabHeader>
  );

  // The form stays mounted, so that switching segments loses no input.
  return (
    <ScreenFrame header={header}>
      <View style={segment === 'form' ? styles.visible : styles.hidden}>
        <RecipeForm />
      </View>
      {segment === 'saved' && <SavedRecipes onMakeRecipe={() => setSegment('form')} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
