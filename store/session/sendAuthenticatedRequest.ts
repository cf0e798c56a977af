import { createFailure } from '@/domain/result';
import type { ApiClient } from '@/services/api/apiClient';
import type { RequestContext } from '@/services/api/httpClient';
import { showPrompt } from '@/store/prompt';
import type { AppThunk } from '@/store/types';
import type { Failure, Result } from '@/types/result';

export type AuthenticatedRequest<Value> = (
  apiClient: ApiClient,
  context: RequestContext,
) => Promise<Result<Value>>;

function sendWithCurrentToken<Value>(sendRequest: AuthenticatedRequest<Value>): AppThunk<Result<Value>> {
  return async (_dispatch, getState, { services, getAccountStorage }) => {
    const { phase, current: session } = getState().session;
    if (!session) return createFailure({ kind: 'cancelled' });
    // An account that is being deleted has no storage left.
    const signal = phase === 'deleting' ? undefined : getAccountStorage().signal;
    const result = await sendRequest(services.apiClient, { token: session.token, signal });
    return signal?.aborted ? createFailure({ kind: 'cancelled' }) : result;
  };
}

function isSessionFailure({ kind }: Failure): boolean {
  return kind === 'invalidSession' || kind === 'staleSession';
}

/**
 * Sends a request with the session token. When the session has expired or is stale, it asks the same user
 * to sign in and then sends the request once more. Signing out cancels it.
 */
export function sendAuthenticatedRequest<Value>(
  sendRequest: AuthenticatedRequest<Value>,
): AppThunk<Result<Value>> {
  return async (dispatch, getState) => {
    const initialToken = getState().session.current?.token;
    const result = await dispatch(sendWithCurrentToken(sendRequest));
    if (result.ok || !isSessionFailure(result.failure)) return result;

    const wasRenewedInFlight = getState().session.current?.token !== initialToken;
    const isRenewed = wasRenewedInFlight || (await dispatch(showPrompt('signIn')));
    return isRenewed ? dispatch(sendWithCurrentToken(sendRequest)) : createFailure({ kind: 'cancelled' });
  };
}
