import type { Backup } from '@/domain/backup/backupSchema';
import type { BackupRecords } from '@/domain/backup/recordsSchema';
import { createFailure, createSuccess } from '@/domain/result';
import { replaceAllRecords } from '@/storage/backup';
import { databaseApi, TAG_TYPES } from '@/store/databaseApi';
import { deletePhotos } from '@/store/photos/photoFiles';
import { requestReminderPermission } from '@/store/reminders/permission';
import { updateSettings } from '@/store/settings';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';
import { startRestore } from './startRestore';

function deleteUnreferencedPhotos({ roomScans }: BackupRecords): AppThunk {
  return async (dispatch, _getState, { getAccountStorage }) => {
    const referencedNames = new Set(roomScans.flatMap((scan) => [scan.photoUri, scan.afterPhotoUri]));
    const fileNames = await getAccountStorage().photoDirectory.listFileNames();
    await dispatch(deletePhotos(fileNames.filter((fileName) => !referencedNames.has(fileName))));
  };
}

/** Replaces the records in one transaction. Settings and photos change only after it has committed. */
export function restoreBackup({
  records,
  settings,
}: Pick<Backup, 'records' | 'settings'>): AppThunk<Result<null>> {
  return async (dispatch, _getState, { services, abortAccountWork, getAccountStorage }) => {
    // A scan in flight would write its result into the restored records.
    abortAccountWork();
    dispatch(startRestore());
    const { databaseQueue, signal } = getAccountStorage();
    try {
      await databaseQueue.runTransaction((database) => replaceAllRecords(database, records));
    } catch (error) {
      services.logError(error);
      return createFailure({ kind: 'storage' });
    }
    if (signal.aborted) return createFailure({ kind: 'cancelled' });

    const wereSettingsSaved = await dispatch(updateSettings(settings));
    dispatch(databaseApi.util.invalidateTags([...TAG_TYPES]));
    await Promise.all(dispatch(databaseApi.util.getRunningQueriesThunk()));
    await dispatch(deleteUnreferencedPhotos(records)).catch(services.logError);
    // A new phone has not yet been asked to allow notifications.
    if (records.routines.some((routine) => routine.reminderTime)) await dispatch(requestReminderPermission());
    return wereSettingsSaved ? createSuccess(null) : createFailure({ kind: 'settingsNotRestored' });
  };
}
