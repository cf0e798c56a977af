import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Text } from './Text';

interface ChoiceFieldProps<Value> {
  label: string;
  options: Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  /** Not called for the option that is already selected. */
  onChange: (option: Value) => void;
}

/** A labelled group of chips, of which one is selected. */
export function ChoiceField<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <ChipGroup label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => option !== value && onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
