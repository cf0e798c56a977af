import { deleteTemporaryPhoto } from '@/store/photos/photoFiles';
import type { AppThunk } from '@/store/types';

/** Returns the text in a temporary photo, or '' when it has none, and deletes the photo. */
export function readLabelPhoto(photoUri: string): AppThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const text = await services.textRecognizer.recognizeText(photoUri);
    await dispatch(deleteTemporaryPhoto(photoUri));
    return text.trim();
  };
}
