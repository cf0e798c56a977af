import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import {
  addTypedNames,
  findAvoidListError,
  listChipNames,
  removeChipName,
  type RecipeFormValues,
} from '@/domain/recipes/recipeForm';
import { spacing } from '@/theme/layout';
import { AvoidChip } from './AvoidChip';

export function AvoidField({ householdNames }: { householdNames: string[] }): ReactNode {
  const { values, setValues, setFieldValue } = useFormikContext<RecipeFormValues>();
  const chipNames = listChipNames(values, householdNames);
  const error = findAvoidListError(values, householdNames);
  const hasText = values.avoidText.trim() !== '';

  function addChips(): void {
    if (!error) void setValues(addTypedNames(values));
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Ingredients to avoid (optional)"
        placeholder={chipNames.length > 0 ? 'Add another' : 'Such as vinegar or citrus'}
        value={values.avoidText}
        error={error}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => void setFieldValue('avoidText', text)}
        onSubmitEditing={hasText ? addChips : Keyboard.dismiss}
        trailing={
          hasText && <IconButton icon="plus" label="Add ingredient" color="primary" onPress={addChips} />
        }
      />
      {chipNames.length > 0 && (
        <ChipGroup label="Avoided ingredients">
          {chipNames.map((name) => (
            <AvoidChip key={name} name={name} onRemove={() => void setValues(removeChipName(values, name))} />
          ))}
        </ChipGroup>
      )}
      {householdNames.some((name) => chipNames.includes(name)) && (
        <Text variant="caption" color="textMuted">
          We started this list from your household.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
