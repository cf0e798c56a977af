import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {/* Android loses the radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.thumb, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.border },
  segment: { flex: 1, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.field - 3 },
  selected: { backgroundColor: colors.surface },
}));
