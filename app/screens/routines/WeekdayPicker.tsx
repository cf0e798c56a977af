import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesContext';
import { getOrderedWeekdays, WEEKDAY_NAMES } from '@/domain/calendar/week';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius } from '@/theme/layout';
import type { Weekday } from '@/types/calendar';

interface WeekdayPickerProps {
  value: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const firstWeekday = useServices().locale.getFirstWeekday();

  function toggleWeekday(weekday: Weekday): void {
    onChange(value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort());
  }

  return (
    <View role="group" aria-label="Repeat days" style={styles.row}>
      {getOrderedWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.5}>
              {WEEKDAY_NAMES[weekday].charAt(0)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
