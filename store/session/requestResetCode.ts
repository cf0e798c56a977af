import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';

/** Succeeds for an unknown address too, so that the server reveals no accounts. */
export function requestResetCode(email: string): AppThunk<Result<null>> {
  return (_dispatch, _getState, { services }) => services.apiClient.requestPasswordReset({ email });
}
