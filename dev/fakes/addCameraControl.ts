import { createFailure } from '@/domain/result';
import type { PhotoPicker } from '@/services/device/photoPicker';
import type { DevControls } from '@/dev/devControls';

/** Wraps `photoPicker` so that `controls.camera` can deny the permission. */
export function addCameraControl(photoPicker: PhotoPicker, controls: DevControls): PhotoPicker {
  return {
    ...photoPicker,
    isCameraDenied: async () => controls.camera === 'denied' || photoPicker.isCameraDenied(),
    pickPhoto: async (source) =>
      source === 'camera' && controls.camera === 'denied'
        ? createFailure({ kind: 'cameraDenied' })
        : photoPicker.pickPhoto(source),
  };
}
