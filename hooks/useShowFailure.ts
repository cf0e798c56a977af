import { useShowToast } from '@/context/ToastContext';
import { describeFailure } from '@/domain/describeFailure';
import type { Failure } from '@/types/result';

/** Returns a function that reports a failure in a toast. */
export function useShowFailure(): (failure: Failure) => void {
  const showToast = useShowToast();
  return (failure) => {
    const { title, message } = describeFailure(failure);
    showToast({ message: message ? `${title}. ${message}` : title });
  };
}
