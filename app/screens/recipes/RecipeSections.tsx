import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AdviceRow } from '@/components/ui/AdviceRow';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import type { RecipeContent } from '@/types/recipe';

export function RecipeSections({ recipe }: { recipe: RecipeContent }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ListSection title="Ingredients">
        {recipe.ingredients.map(({ name, amount }, index) => (
          <View key={index} accessible style={[styles.row, styles.ingredientRow]}>
            <Text>{name}</Text>
            <Text variant="rowTitle">{amount}</Text>
          </View>
        ))}
      </ListSection>
      <ListSection title="Steps">
        {recipe.steps.map((step, index) => (
          <View key={index} accessible style={styles.row}>
            <View style={styles.stepNumber}>
              <Text variant="label" color="primary" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
            </View>
            <Text>{step}</Text>
          </View>
        ))}
      </ListSection>
      <ListSection title="Tips">
        {recipe.tips.map((tip, index) => (
          <AdviceRow key={index} icon="lightbulb-on-outline" text={tip} />
        ))}
      </ListSection>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, paddingVertical: spacing.md },
  ingredientRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySurface,
  },
}));
