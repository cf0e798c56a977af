import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TASK_MINUTES } from '@/domain/limits';
import { formatCount } from '@/domain/text';

const PRESET_MINUTES = [2, 5, 10, 15, 30];

interface MinutesFieldProps {
  value: number;
  onChange: (minutes: number) => void;
}

export function MinutesField({ value, onChange }: MinutesFieldProps): ReactNode {
  function stepMinutes(delta: number): void {
    onChange(value + delta);
    AccessibilityInfo.announceForAccessibility(formatCount(value + delta, 'minute'));
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          How long?
        </Text>
        <IconButton
          icon="minus-circle-outline"
          label="One minute less"
          color="primary"
          isDisabled={value <= TASK_MINUTES.min}
          onPress={() => stepMinutes(-1)}
        />
        <Text variant="rowTitle">{value} min</Text>
        <IconButton
          icon="plus-circle-outline"
          label="One minute more"
          color="primary"
          isDisabled={value >= TASK_MINUTES.max}
          onPress={() => stepMinutes(1)}
        />
      </View>
      <ChipGroup label="Minutes">
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={String(minutes)}
            accessibilityLabel={formatCount(minutes, 'minute')}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
