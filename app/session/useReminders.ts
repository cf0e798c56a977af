import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useOpenRoutine } from '@/hooks/useOpenRoutine';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUpcomingPlan } from '@/hooks/useUpcomingPlan';
import type { TapListener } from '@/services/device/notifier';
import { useGetNotificationPermissionQuery } from '@/store/reminders/permission';
import { rebuildReminders } from '@/store/reminders/rebuildReminders';

/** Rebuilds the schedule at launch, after each change and when the app returns to the foreground. */
function useReminderSchedule(): void {
  const dispatch = useAppDispatch();
  const remindersOn = useAppSelector((state) => state.settings.remindersOn);
  const { data: permission, refetch: refetchPermission } = useGetNotificationPermissionQuery();
  const { data: records } = useUpcomingPlan();

  useEffect(() => {
    if (records) void dispatch(rebuildReminders(records));
  }, [dispatch, records, remindersOn, permission]);

  // The permission and the time zone can change while the app is in the background.
  useForegroundEffect(() => {
    void refetchPermission();
    if (records) void dispatch(rebuildReminders(records));
  });
}

/** Opens the routine of a tapped reminder, or Today when the reminder is not about one routine. */
function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const openRoutine = useOpenRoutine();

  const handleTap = useEffectEvent<TapListener>((routineId, date) => {
    if (routineId) void openRoutine(routineId, date);
    else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  });

  useEffect(() => notifier.addTapListener((routineId, date) => handleTap(routineId, date)), [notifier]);
}

export function useReminders(): void {
  useReminderSchedule();
  useReminderTaps();
}
