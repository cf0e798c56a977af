import * as ImagePicker from 'expo-image-picker';
import { createFailure, createSuccess } from '@/domain/result';
import type { Result } from '@/types/result';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** True when the system will not prompt again, so that only Settings can grant the permission. */
  isCameraDenied(): Promise<boolean>;
  /** Returns the URI of a temporary file, which may be in any format and hold GPS metadata. */
  pickPhoto(source: PhotoSource): Promise<Result<string>>;
  /** Returns, once, the URI of a photo taken while Android had destroyed the app's activity. */
  recoverPhoto(): Promise<string | null>;
}

const pickerOptions: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

function toResult({ assets }: ImagePicker.ImagePickerResult): Result<string> {
  const uri = assets?.[0]?.uri;
  return uri ? createSuccess(uri) : createFailure({ kind: 'cancelled' });
}

export const photoPicker: PhotoPicker = {
  async isCameraDenied() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async pickPhoto(source) {
    // The system library picker needs no permission.
    if (source === 'library') return toResult(await ImagePicker.launchImageLibraryAsync(pickerOptions));
    // iOS does not prompt when the camera launches.
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return createFailure({ kind: 'cameraDenied' });
    return toResult(await ImagePicker.launchCameraAsync(pickerOptions));
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
