import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from '@/types/plan';

const CHANNEL_ID = 'reminders';

/** `requestable`: the system can still show its prompt. `denied`: only Settings can grant permission. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export type ScheduledNotification = Pick<Reminder, 'id' | 'title' | 'body'>;

export type TapListener = (routineId: Reminder['routineId']) => void;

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

type Library = typeof ExpoNotifications;

function initializeLibrary(): Library {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it subscribes to native push events.
  const library: Library = require('expo-notifications');
  library.setNotificationHandler({
    // Android shows no banner for a silent notification.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return library;
}

/** Ignores `status`, which Android 13 reports as denied before the user has been asked. */
function parsePermissionStatus({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** The library and its foreground handler are initialized by the first call, which a signed-in launch makes. */
export function createNotifier(): Notifier {
  let library: Library | undefined;
  let hasChannel = false;

  function getLibrary(): Library {
    library ??= initializeLibrary();
    return library;
  }

  /** Android needs the channel before the permission prompt and before scheduling. */
  async function ensureChannel(): Promise<void> {
    if (hasChannel || Platform.OS !== 'android') return;
    const { setNotificationChannelAsync, AndroidImportance } = getLibrary();
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Routine reminders',
      importance: AndroidImportance.HIGH,
    });
    hasChannel = true;
  }

  async function getPermissionStatus(): Promise<PermissionStatus> {
    return parsePermissionStatus(await getLibrary().getPermissionsAsync());
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      await ensureChannel();
      const status = await getPermissionStatus();
      return status === 'requestable'
        ? parsePermissionStatus(await getLibrary().requestPermissionsAsync())
        : status;
    },
    async listScheduledNotifications() {
      const requests = await getLibrary().getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    async scheduleNotification({ id, timestamp, title, body, routineId }) {
      await ensureChannel();
      const { scheduleNotificationAsync, SchedulableTriggerInputTypes } = getLibrary();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: routineId ? { routineId } : {} },
        // A trigger without `type` fires at once.
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: timestamp, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: (id) => getLibrary().cancelScheduledNotificationAsync(id),
    async clearNotifications() {
      await getLibrary().cancelAllScheduledNotificationsAsync();
      await getLibrary().dismissAllNotificationsAsync();
    },
    addTapListener(listener) {
      function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
        getLibrary().clearLastNotificationResponse();
        const routineId = notification.request.content.data?.routineId;
        listener(typeof routineId === 'string' ? routineId : null);
      }

      const subscription = getLibrary().addNotificationResponseReceivedListener(reportTap);
      const launchResponse = getLibrary().getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
