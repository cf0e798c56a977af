import { useShowToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';

/** Returns a function that dispatches a deletion thunk, and confirms its success on the sign-in screen. */
export function useRunDeletion(): (deletion: AppThunk<Result<null>>) => Promise<Result<null>> {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return async (deletion) => {
    const result = await dispatch(deletion);
    if (result.ok) showToast({ message: 'Your account has been deleted.' });
    return result;
  };
}
