import { useEffect } from 'react';
import { useShowToast } from '@/context/ToastContext';
import { useClockUpdates } from './useClockUpdates';
import { usePhotoRecovery } from './usePhotoRecovery';
import { useReminders } from './useReminders';
import { useScanResultToast } from './useScanResultToast';
import { useStorageFailureToast } from './useStorageFailureToast';

/** Runs the effects that last while a user is signed in. */
export function SessionEffects(): null {
  const showToast = useShowToast();
  // A toast must not outlive the account that its text and action belong to.
  useEffect(() => () => showToast(null), [showToast]);

  useClockUpdates();
  usePhotoRecovery();
  useReminders();
  useScanResultToast();
  useStorageFailureToast();
  return null;
}
