import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import {
  buildRecipeOptions,
  createRecipeFormSchema,
  initialRecipeFormValues,
  type RecipeFormValues,
} from '@/domain/recipes/recipeForm';
import { getHouseholdAvoidList } from '@/domain/safety/householdAvoidList';
import { useAppSelector } from '@/hooks/useStore';
import { AvoidField } from './AvoidField';
import { CategoryField } from './CategoryField';
import { useRecipeGeneration } from './useRecipeGeneration';

export function RecipeForm(): ReactNode {
  const householdNames = getHouseholdAvoidList(useAppSelector((state) => state.settings.occupants));
  const { requestRecipe, failure } = useRecipeGeneration();
  const idleLabel = failure ? 'Try again' : 'Generate';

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
          <CategoryField />
          <FormTextField
            name="surface"
            label="Surface (optional)"
            placeholder="Such as a mirror or marble"
            autoComplete="off"
            returnKeyType="done"
          />
          <AvoidField householdNames={householdNames} />
          {failure && <FailureBanner failure={failure} />}
          <Button
            label={isSubmitting ? 'Writing your recipe…' : idleLabel}
            icon={failure ? 'refresh' : 'creation'}
            onPress={submitForm}
          />
        </>
      )}
    </Formik>
  );
}
