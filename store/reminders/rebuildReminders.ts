import { getReminders } from '@/domain/routines/reminders';
import type { ScheduledNotification } from '@/services/device/notifier';
import type { AppThunk } from '@/store/types';
import type { PlanRecords } from '@/types/plan';
import { enqueueScheduleUpdate } from './scheduleQueue';

/** Returns the items of `notifications` that have no equal in `others`. */
function getDifference<Item extends ScheduledNotification>(
  notifications: Item[],
  others: ScheduledNotification[],
): Item[] {
  return notifications.filter(
    ({ id, title, body }) =>
      !others.some((other) => other.id === id && other.title === title && other.body === body),
  );
}

/** Makes the system's schedule match `records`, and changes only what differs. It never rejects. */
export function rebuildReminders(records: PlanRecords): AppThunk {
  return async (_dispatch, getState, { services: { notifier, logError } }) => {
    const { session, settings } = getState();
    if (session.phase !== 'signedIn') return;

    async function applyDifference(signal: AbortSignal): Promise<void> {
      if (signal.aborted) return;
      const isEnabled = settings.remindersOn && (await notifier.getPermissionStatus()) === 'granted';
      const scheduled = await notifier.listScheduledNotifications();
      const reminders = isEnabled ? getReminders(records, Date.now()) : [];

      // Cancelling first keeps the total under the system's limit.
      for (const { id } of getDifference(scheduled, reminders)) await notifier.cancelNotification(id);
      for (const reminder of getDifference(reminders, scheduled)) {
        if (signal.aborted) return;
        // iOS rejects a time that has just passed, which must not prevent the later reminders.
        await notifier.scheduleNotification(reminder).catch(logError);
      }
    }

    await enqueueScheduleUpdate(applyDifference).catch(logError);
  };
}
