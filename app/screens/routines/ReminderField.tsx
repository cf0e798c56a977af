import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { formatTimeOfDay } from '@/domain/calendar/timeOfDay';
import { describeRepeatDays } from '@/domain/routines/repeatRule';
import { spacing } from '@/theme/layout';
import type { TimeOfDay } from '@/types/calendar';
import type { RoutineFormValues } from './routineFormValues';

const DEFAULT_REMINDER_TIME = '18:00';

export function ReminderField(): ReactNode {
  const { locale, TimePicker } = useServices();
  const { values, setFieldValue } = useFormikContext<RoutineFormValues>();
  const { reminderTime, repeatDays } = values;
  const setReminderTime = (time: TimeOfDay | null) => void setFieldValue('reminderTime', time);

  function describeReminder(): string {
    if (!reminderTime) return 'None';
    return repeatDays.length > 0 ? describeRepeatDays(repeatDays, locale.getFirstWeekday()) : 'When planned';
  }

  function renderTimeControls(time: TimeOfDay): ReactNode {
    const is24HourClock = locale.is24HourClock();
    const timeLabel = formatTimeOfDay(time, is24HourClock);
    return (
      <View style={styles.controls}>
        <TimePicker
          label="Reminder time"
          value={time}
          is24HourClock={is24HourClock}
          onChange={setReminderTime}
          renderButton={(openDialog) => (
            <Button
              label={timeLabel}
              accessibilityLabel={`Reminder time, ${timeLabel}`}
              variant="secondary"
              isCompact
              onPress={openDialog}
            />
          )}
        />
        <IconButton
          icon="close"
          label="Remove reminder"
          color="textMuted"
          onPress={() => setReminderTime(null)}
        />
      </View>
    );
  }

  const addButton = (
    <Button
      label="Add"
      accessibilityLabel="Add a reminder"
      variant="secondary"
      isCompact
      onPress={() => setReminderTime(DEFAULT_REMINDER_TIME)}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.label}>
        <IconTile icon="bell-outline" tone="warning" />
        <View style={styles.text}>
          <Text variant="rowTitle">Reminder</Text>
          <Text variant="caption" color="textMuted">
            {describeReminder()}
          </Text>
        </View>
      </View>
      {reminderTime ? renderTimeControls(reminderTime) : addButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The controls wrap under the label at large text sizes.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
