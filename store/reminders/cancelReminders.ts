import type { AppThunk } from '@/store/types';
import { enqueueScheduleUpdate } from './scheduleQueue';

/** Removes all pending and delivered reminders, including those of a rebuild in flight. It never rejects. */
export function cancelReminders(): AppThunk {
  return (_dispatch, _getState, { services }) =>
    enqueueScheduleUpdate(() => services.notifier.clearNotifications()).catch(services.logError);
}
