import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatFullDate } from '@/domain/calendar/describeDate';
import type { IsoDate } from '@/types/calendar';
import { WeekStrip } from './WeekStrip';

interface DateFieldProps {
  name: string;
  label: string;
  /** Set when the field is the end of a range. */
  rangeStartDate?: IsoDate;
}

/** Selects today or a later date for the Formik field `name`, and shows how full each day is. */
export function DateField({ name, label, rangeStartDate }: DateFieldProps): ReactNode {
  const [{ value }, , { setValue }] = useField<IsoDate>(name);
  const [weekDate, setWeekDate] = useState(value);

  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}: {formatFullDate(value)}
      </Text>
      <WeekStrip
        label={label}
        weekDate={weekDate}
        selectedDate={value}
        rangeStartDate={rangeStartDate}
        isPastDisabled
        onSelectDate={(date) => void setValue(date)}
        onChangeWeek={setWeekDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
