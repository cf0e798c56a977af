import { getBackupFileName, serializeBackup } from '@/domain/backup/serializeBackup';
import { createFailure, createSuccess } from '@/domain/result';
import { readAllRecords } from '@/storage/backup';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';

/** Offers all records and settings to the share sheet as one file. */
export function shareBackup(): AppThunk<Result<null>> {
  return async (_dispatch, getState, { services, getAccountStorage }) => {
    try {
      const { databaseQueue, signal } = getAccountStorage();
      const records = await databaseQueue.runQuery(readAllRecords);
      if (signal.aborted) return createFailure({ kind: 'cancelled' });
      const now = new Date();
      const json = serializeBackup(records, getState().settings, now);
      await services.backupFiles.shareFile(getBackupFileName(now), json);
      return createSuccess(null);
    } catch (error) {
      services.logError(error);
      return createFailure({ kind: 'storage' });
    }
  };
}
