import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import type { RecipeContent } from '@/types/recipe';

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View role="group" aria-label={title} style={useStyles().section}>
      <SectionHeading title={title} />
      <ListCard>{children}</ListCard>
    </View>
  );
}

export function RecipeSections({ recipe }: { recipe: RecipeContent }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Section title="Ingredients">
        {recipe.ingredients.map(({ name, amount }, index) => (
          <View key={index} accessible style={[styles.row, styles.ingredientRow]}>
            <Text>{name}</Text>
            <Text variant="rowTitle">{amount}</Text>
          </View>
        ))}
      </Section>
      <Section title="Steps">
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
      </Section>
      {recipe.tips.length > 0 && (
        <Section title="Tips">
          {recipe.tips.map((tip, index) => (
            <View key={index} style={styles.row}>
              <Icon name="lightbulb-on-outline" color="primary" />
              <Text>{tip}</Text>
            </View>
          ))}
        </Section>
      )}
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
