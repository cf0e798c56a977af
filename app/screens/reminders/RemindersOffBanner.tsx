import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setRemindersOn, useGetNotificationPermissionQuery } from '@/store/reminders/permission';

/** Shows when permission is denied, or when the user has reminders that cannot fire for another reason. */
export function RemindersOffBanner({ hasReminders }: { hasReminders: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const { systemApps } = useServices();
  const remindersOn = useAppSelector((state) => state.settings.remindersOn);
  const { data: permission } = useGetNotificationPermissionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const isDenied = permission === 'denied';
  const isOff = !remindersOn || permission === 'requestable';
  if (!isDenied && !(hasReminders && isOff)) return null;

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Reminders are off"
      message={
        isDenied
          ? 'Allow notifications for Roomglint in Settings to get them.'
          : 'Your routines still show on Today and in your plan.'
      }
    >
      {isDenied ? (
        <Button label="Open Settings" variant="outline" isCompact onPress={systemApps.openSettings} />
      ) : (
        <Button
          label="Turn on reminders"
          variant="outline"
          isCompact
          onPress={() => dispatch(setRemindersOn(true))}
        />
      )}
    </Banner>
  );
}
