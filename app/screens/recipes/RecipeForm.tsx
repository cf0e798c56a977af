import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import {
  buildRecipeOptions,
  createRecipeFormSchema,
  initialRecipeFormValues,
  type RecipeFormValues,
} from '@/domain/recipes/recipeForm';
import { getHouseholdAvoidList } from '@/domain/safety/householdAvoidList';
import { useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/layout';
import { AvoidField } from './AvoidField';
import { CategoryField } from './CategoryField';
import { LastRecipe } from './LastRecipe';
import { useRecipeGeneration } from './useRecipeGeneration';

export function RecipeForm(): ReactNode {
  const styles = useStyles();
  const householdNames = getHouseholdAvoidList(useAppSelector((state) => state.settings.occupants));
  const { requestRecipe, lastRecipe, failure } = useRecipeGeneration();

  function submitValues(values: RecipeFormValues): Promise<void> {
    Keyboard.dismiss();
    return requestRecipe(buildRecipeOptions(values, householdNames));
  }

  return (
    <Formik
      initialValues={initialRecipeFormValues}
      validationSchema={createRecipeFormSchema(householdNames)}
      onSubmit={submitValues}
    >
      {({ submitForm, isSubmitting }) => (
        <>
          <ScrollContent>
            {lastRecipe && <LastRecipe recipe={lastRecipe} />}
            <CategoryField />
            <FormTextField
              name="surface"
              label="Surface (optional)"
              placeholder="Such as a mirror or marble"
              autoComplete="off"
              returnKeyType="done"
            />
            <AvoidField householdNames={householdNames} />
            {!failure && (
              <Button
                label={isSubmitting ? 'Writing your recipe…' : 'Generate'}
                icon="creation"
                isBusy={isSubmitting}
                onPress={submitForm}
              />
            )}
          </ScrollContent>
          {/* Outside the scroller, where the banner would push the button off screen. */}
          {failure && (
            <View style={styles.failure}>
              <FailureBanner failure={failure} />
              <Button label="Try again" icon="refresh" onPress={submitForm} />
            </View>
          )}
        </>
      )}
    </Formik>
  );
}

const useStyles = createStylesHook((colors) => ({
  failure: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
