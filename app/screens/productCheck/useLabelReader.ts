import { useEffect, useEffectEvent, useState } from 'react';
import { MIN_LABEL_LENGTH } from '@/domain/limits';
import { useAppDispatch } from '@/hooks/useStore';
import { readLabelPhoto } from '@/store/productChecks/readLabelPhoto';

export interface LabelReader {
  /** The outcome of the latest photo. */
  status: 'idle' | 'read' | 'unreadable';
  readPhoto: (photoUri: string) => Promise<void>;
  resetStatus: () => void;
}

/** Reads label photos, starting with `initialPhotoUri`, and passes the text of each to `onText`. */
export function useLabelReader(
  initialPhotoUri: string | undefined,
  onText: (text: string) => void,
): LabelReader {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<LabelReader['status']>('idle');

  function handleText(text: string): void {
    setStatus(text.length < MIN_LABEL_LENGTH ? 'unreadable' : 'read');
    if (text) onText(text);
  }

  function readPhoto(photoUri: string): Promise<void> {
    return dispatch(readLabelPhoto(photoUri)).then(handleText);
  }

  const readInitialPhoto = useEffectEvent(readPhoto);
  useEffect(() => {
    if (initialPhotoUri) void readInitialPhoto(initialPhotoUri);
  }, [initialPhotoUri]);

  return { status, readPhoto, resetStatus: () => setStatus('idle') };
}
