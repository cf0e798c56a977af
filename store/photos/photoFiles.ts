import { createFailure, createSuccess } from '@/domain/result';
import { createId } from '@/storage/rows';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';

/** Deletes photos whose records are gone. A failure is logged only, since the user cannot act on it. */
export function deletePhotos(fileNames: string[]): AppThunk {
  return async (_dispatch, _getState, { services, getAccountStorage }) => {
    const { photoDirectory } = getAccountStorage();
    for (const fileName of fileNames) await photoDirectory.deletePhoto(fileName).catch(services.logError);
  };
}

export function deleteTemporaryPhoto(uri: string): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.photoStore.deleteTemporaryPhoto(uri).catch(services.logError);
}

/**
 * Stores a temporary photo together with the record that `writeRecord` creates for it. After a failure
 * neither exists, and the temporary photo remains for another attempt.
 */
export function savePhotoWithRecord<Value>(
  temporaryUri: string,
  writeRecord: (fileName: string) => Promise<Value>,
): AppThunk<Result<Value>> {
  return async (dispatch, _getState, { services, getAccountStorage }) => {
    const fileName = `${createId()}.jpg`;
    try {
      await getAccountStorage().photoDirectory.savePhoto(temporaryUri, fileName);
      const value = await writeRecord(fileName);
      await dispatch(deleteTemporaryPhoto(temporaryUri));
      return createSuccess(value);
    } catch (error) {
      services.logError(error);
      await dispatch(deletePhotos([fileName]));
      return createFailure({ kind: 'storage' });
    }
  };
}
