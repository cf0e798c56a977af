import type { Backup } from '@/domain/backup/backupSchema';
import { parseBackup } from '@/domain/backup/parseBackup';
import { createFailure } from '@/domain/result';
import type { PickedFile } from '@/services/device/backupFiles';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';

const MAX_BACKUP_MEGABYTES = 100;

async function readBackup(file: PickedFile): Promise<Result<Backup>> {
  try {
    if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) {
      return createFailure({ kind: 'backupTooLarge', maxMegabytes: MAX_BACKUP_MEGABYTES });
    }
    return parseBackup(await file.readBytes());
  } finally {
    await file.deleteCopy();
  }
}

/** Opens the file picker, and validates the chosen file. It changes no record. */
export function pickBackup(): AppThunk<Result<Backup>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const file = await services.backupFiles.pickFile();
      return file ? await readBackup(file) : createFailure({ kind: 'cancelled' });
    } catch (error) {
      services.logError(error);
      return createFailure({ kind: 'backupUnreadable' });
    }
  };
}
