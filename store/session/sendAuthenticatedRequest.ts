import { createFailure } from '@/domain/result';
import type { ApiClient } from '@/services/api/apiClient';
import type { RequestContext } from '@/services/api/httpClient';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';

export type AuthenticatedRequest<Value> = (
  apiClient: ApiClient,
  context: RequestContext,
) => Promise<Result<Value>>;

/** Sends a request with the session token. Signing out cancels it. */
export function sendAuthenticatedRequest<Value>(
  sendRequest: AuthenticatedRequest<Value>,
): AppThunk<Result<Value>> {
  return async (_dispatch, getState, { services, getAccountStorage }) => {
    const session = getState().session.current;
    if (!session) return createFailure({ kind: 'cancelled' });
    const { signal } = getAccountStorage();
    const result = await sendRequest(services.apiClient, { token: session.token, signal });
    return signal.aborted ? createFailure({ kind: 'cancelled' }) : result;
  };
}
