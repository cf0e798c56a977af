import type { Notifier, PermissionStatus, TapListener } from '@/services/device/notifier';
import type { Reminder } from '@/types/plan';
import { format } from 'date-fns/format';
import type { DevControls } from '@/dev/devControls';

interface FakeNotifier extends Notifier {
  /** Simulates a tap. With no listener yet, it is the tap that launches the app. */
  tapNotification: TapListener;
}

export function createFakeNotifier(controls: DevControls): FakeNotifier {
  let reminders: Reminder[] = [];
  let tapListener: TapListener | null = null;
  const pendingTaps: Parameters<TapListener>[] = [];

  function setReminders(values: Reminder[]): void {
    reminders = [...values].sort((first, second) => first.timestamp - second.timestamp);
    controls.scheduledReminders = reminders.map(
      ({ timestamp, title }) => `${format(timestamp, 'yyyy-MM-dd HH:mm')} ${title}`,
    );
  }

  async function getPermissionStatus(): Promise<PermissionStatus> {
    return controls.notifications === 'allowed' ? 'granted' : 'denied';
  }

  return {
    getPermissionStatus,
    requestPermission: getPermissionStatus,
    listScheduledNotifications: async () => reminders,
    scheduleNotification: async (reminder) =>
      setReminders([...reminders.filter(({ id }) => id !== reminder.id), reminder]),
    cancelNotification: async (id) => setReminders(reminders.filter((reminder) => reminder.id !== id)),
    clearNotifications: async () => setReminders([]),
    addTapListener(listener) {
      tapListener = listener;
      for (const tap of pendingTaps.splice(0)) listener(...tap);
      return () => {
        tapListener = null;
      };
    },
    tapNotification(...tap) {
      if (tapListener) tapListener(...tap);
      else pendingTaps.push(tap);
    },
  };
}
