import { createFailure, createSuccess } from '@/domain/result';
import type { PhotoRequest } from '@/domain/settings';
import type { PhotoSource } from '@/services/device/photoPicker';
import type { Services } from '@/services/services';
import { updateSettings } from '@/store/settings';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';
import { deleteTemporaryPhoto } from './photoFiles';

/** A label is read on the phone, where small print needs more pixels. */
const maxSidePixelsByPurpose: Record<PhotoRequest['purpose'], number> = {
  room: 1280,
  after: 1280,
  label: 2560,
};

interface InterruptedCapture {
  request: PhotoRequest;
  photoUri?: string;
}

/** Re-encodes the picker's file and deletes it, because it may hold GPS metadata. */
async function importPhoto(
  services: Services,
  pickedUri: string,
  { purpose }: PhotoRequest,
): Promise<string> {
  try {
    return await services.photoResizer.resizePhoto(pickedUri, maxSidePixelsByPurpose[purpose]);
  } finally {
    await services.photoStore.deleteTemporaryPhoto(pickedUri).catch(services.logError);
  }
}

/** Opens the camera or the library, and returns the URI of a resized temporary JPEG. */
export function capturePhoto(source: PhotoSource, request: PhotoRequest): AppThunk<Result<string>> {
  return async (dispatch, getState, { services }) => {
    if (getState().settings.activePhotoRequest) return createFailure({ kind: 'cancelled' });
    await dispatch(updateSettings({ activePhotoRequest: request }));
    try {
      const picked = await services.photoPicker.pickPhoto(source);
      return picked.ok ? createSuccess(await importPhoto(services, picked.value, request)) : picked;
    } catch (error) {
      services.logError(error);
      return createFailure({ kind: 'photoUnreadable' });
    } finally {
      await dispatch(updateSettings({ activePhotoRequest: null }));
    }
  };
}

async function importRecoveredPhoto(services: Services, request: PhotoRequest): Promise<string | undefined> {
  try {
    const pickedUri = await services.photoPicker.recoverPhoto();
    return pickedUri ? await importPhoto(services, pickedUri, request) : undefined;
  } catch (error) {
    services.logError(error);
    return undefined;
  }
}

/** Returns the capture that was open when the app last stopped, with its photo when Android kept it. */
export function recoverInterruptedCapture(): AppThunk<InterruptedCapture | null> {
  return async (dispatch, getState, { services, getAccountStorage }) => {
    const request = getState().settings.activePhotoRequest;
    if (!request) return null;
    const { signal } = getAccountStorage();
    await dispatch(updateSettings({ activePhotoRequest: null }));
    const photoUri = await importRecoveredPhoto(services, request);
    if (!signal.aborted) return { request, photoUri };

    // The account has closed, and its capture must not reach the next one.
    if (photoUri) await dispatch(deleteTemporaryPhoto(photoUri));
    return null;
  };
}
