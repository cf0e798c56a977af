import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from '@/types/plan';

const CHANNEL_ID = 'reminders';

/** `requestable`: the system can still show its prompt. `denied`: only Settings can grant permission. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export type ScheduledNotification = Pick<Reminder, 'id' | 'title' | 'body'>;

export type TapListener = (routineId: Reminder['routineId'], date?: Reminder['date']) => void;

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt only while the status is `requestable`. */
  requestPermission(): Promise<PermissionStatus>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  scheduleNotification(reminder: Reminder): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes all pending and delivered notifications. */
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns a function that unsubscribes. */
  addTapListener(listener: TapListener): () => void;
}

/** Ignores `status`, which Android 13 reports as denied before the user has been asked. */
function parsePermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export function createNotifier(): Notifier {
  // Without a handler, no notification shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let hasChannel = false;

  /** Android needs the channel before the permission prompt and before scheduling. */
  async function ensureChannel(): Promise<void> {
    if (hasChannel || Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Routine reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
    hasChannel = true;
  }

  async function getPermissionStatus(): Promise<PermissionStatus> {
    return parsePermissionStatus(await Notifications.getPermissionsAsync());
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      await ensureChannel();
      const status = await getPermissionStatus();
      return status === 'requestable'
        ? parsePermissionStatus(await Notifications.requestPermissionsAsync())
        : status;
    },
    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    async scheduleNotification({ id, timestamp, date, title, body, routineId }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: routineId ? { routineId, date } : {} },
        // A trigger without `type` fires at once.
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timestamp,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { routineId, date } = notification.request.content.data ?? {};
        if (typeof routineId === 'string' && typeof date === 'string') listener(routineId, date);
        else listener(null);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
