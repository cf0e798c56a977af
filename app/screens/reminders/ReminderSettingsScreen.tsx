import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { createTimeOfDay, formatTimeOfDay } from '@/domain/calendar/timeOfDay';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setRemindersOn } from '@/store/reminders/permission';
import { updateSettings } from '@/store/settings';
import { RemindersOffBanner } from './RemindersOffBanner';
import { RemindersSwitch } from './RemindersSwitch';

/** The later hours are for people who work nights. */
const DAY_START_HOURS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

export function ReminderSettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const is24HourClock = useServices().locale.is24HourClock();
  const { remindersOn, dayStartHour } = useAppSelector((state) => state.settings);

  return (
    <Screen header={<StackHeader title="Reminders" />}>
      {remindersOn && <RemindersOffBanner hasReminders />}
      <ListCard>
        <RemindersSwitch value={remindersOn} onChange={(value) => void dispatch(setRemindersOn(value))} />
      </ListCard>

      <SectionHeading title="Your day" />
      <Text color="textMuted">
        Up late? Anything you do before this hour counts toward the day before, in your plan and your streak.
      </Text>
      <ChoiceField
        label="Day starts at"
        options={DAY_START_HOURS}
        value={dayStartHour}
        getOptionLabel={(hour) => formatTimeOfDay(createTimeOfDay(hour), is24HourClock)}
        onChange={(hour) => void dispatch(updateSettings({ dayStartHour: hour }))}
      />
    </Screen>
  );
}
