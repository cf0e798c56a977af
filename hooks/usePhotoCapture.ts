import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { PhotoRequest } from '@/domain/settings';
import type { PhotoSource } from '@/services/device/photoPicker';
import { capturePhoto } from '@/store/photos/capturePhoto';
import { useForegroundEffect } from './useForegroundEffect';
import { useShowFailure } from './useShowFailure';
import { useAppDispatch } from './useStore';

interface PhotoCapture {
  isCameraDenied: boolean;
  /** Resolves to the URI of a temporary JPEG, or to null after a cancellation or a reported failure. */
  requestPhoto: (source: PhotoSource) => Promise<string | null>;
}

export function usePhotoCapture(request: PhotoRequest): PhotoCapture {
  const { photoPicker, logError } = useServices();
  const dispatch = useAppDispatch();
  const showFailure = useShowFailure();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The user may have changed the permission in Settings.
  useForegroundEffect(() => void photoPicker.isCameraDenied().then(setIsCameraDenied, logError));

  async function requestPhoto(source: PhotoSource): Promise<string | null> {
    const result = await dispatch(capturePhoto(source, request));
    const failure = result.ok ? null : result.failure;
    if (source === 'camera') setIsCameraDenied(failure?.kind === 'cameraDenied');
    if (failure?.kind === 'photoUnreadable') showFailure(failure);
    return result.ok ? result.value : null;
  }

  return { isCameraDenied, requestPhoto };
}
