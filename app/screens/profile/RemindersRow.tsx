import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { createTimeOfDay, formatTimeOfDay } from '@/domain/calendar/timeOfDay';
import { joinCaption } from '@/domain/text';
import { useAppSelector } from '@/hooks/useStore';
import { useGetNotificationPermissionQuery } from '@/store/reminders/permission';

export function RemindersRow(): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { remindersOn, dayStartHour } = useAppSelector((state) => state.settings);
  const { data: permission } = useGetNotificationPermissionQuery();
  const dayStart = formatTimeOfDay(createTimeOfDay(dayStartHour), locale.is24HourClock());

  return (
    <ListRow
      title="Reminders"
      caption={joinCaption(
        remindersOn && permission === 'granted' ? 'On' : 'Off',
        `day starts at ${dayStart}`,
      )}
      leading={<IconTile icon="bell-outline" tone="warning" />}
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
