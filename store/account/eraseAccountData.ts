import { cancelReminders } from '@/store/reminders/cancelReminders';
import { closeAccount } from '@/store/session/sessionLifecycle';
import { getSettingsKey } from '@/store/settings';
import type { AppThunk } from '@/store/types';

/** Erases everything that the phone holds for `userId`, except the session. It is safe to repeat. */
export function eraseAccountData(userId: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    // Closing first aborts the work in flight, which could write the files back.
    await dispatch(closeAccount());
    await dispatch(cancelReminders());
    await services.databaseFiles.deleteDatabase(userId);
    await services.photoStore.getDirectory(userId).deleteAllPhotos();
    await services.photoStore.deleteAllTemporaryPhotos();
    await services.backupFiles.deleteCachedFiles();
    await services.keyValueStore.removeItem(getSettingsKey(userId));
  };
}
