import { createFailure } from '@/domain/result';
import type { NewScan } from '@/storage/scans';
import { requestAiConsent } from '@/store/ai/requestAiConsent';
import { deletePhotos, savePhotoWithRecord } from '@/store/photos/photoFiles';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';
import { scanApi } from './scanEndpoints';

/** Saves a pending scan from the form, where `photoUri` is a temporary file. Returns the scan's id. */
export function createScan(form: NewScan): AppThunk<Result<string>> {
  return async (dispatch) => {
    if (!(await dispatch(requestAiConsent()))) return createFailure({ kind: 'cancelled' });
    return dispatch(
      savePhotoWithRecord(form.photoUri, (photoUri) =>
        dispatch(scanApi.endpoints.createPendingScan.initiate({ ...form, photoUri })).unwrap(),
      ),
    );
  };
}

/** Deletes a scan and its photos, and keeps its checklist. */
export function deleteScan(scanId: string): AppThunk {
  return async (dispatch) => {
    const { data: fileNames = [] } = await dispatch(scanApi.endpoints.deleteScanRecord.initiate(scanId));
    await dispatch(deletePhotos(fileNames));
  };
}

/** Stores the temporary photo as the scan's "after" photo, and deletes the one that it replaces. */
export function saveAfterPhoto(scanId: string, temporaryUri: string): AppThunk<Result<void>> {
  return (dispatch) =>
    dispatch(
      savePhotoWithRecord(temporaryUri, async (afterPhotoUri) => {
        const update = dispatch(scanApi.endpoints.setAfterPhoto.initiate({ scanId, afterPhotoUri }));
        await dispatch(deletePhotos(await update.unwrap()));
      }),
    );
}
