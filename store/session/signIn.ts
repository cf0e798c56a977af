import { createFailure, createSuccess } from '@/domain/result';
import type { ApiClient } from '@/services/api/apiClient';
import type {
  Session as IssuedSession,
  LogInRequest,
  PasswordResetConfirmRequest,
} from '@/services/api/generated/types.gen';
import { acceptPrompt } from '@/store/prompt';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';
import type { Session, SignInMethod } from '@/types/session';
import { renewSession, startSession } from './sessionLifecycle';

export type SignInMode = 'logIn' | 'signUp';

/** Starts a session. While a user is signed in, it renews theirs instead, and answers the sign-in prompt. */
function signIn(
  method: SignInMethod,
  requestSession: (apiClient: ApiClient) => Promise<Result<IssuedSession>>,
): AppThunk<Result<Session>> {
  return async (dispatch, getState, { services }) => {
    const initialUserId = getState().session.current?.user.id;
    const result = await requestSession(services.apiClient);
    if (!result.ok) return result;
    const session = { ...result.value, method };

    function rejectSession(kind: 'cancelled' | 'differentAccount'): Result<Session> {
      void services.apiClient.logOut({ token: session.token });
      return createFailure({ kind });
    }

    const { current } = getState().session;
    if (current?.user.id !== initialUserId) return rejectSession('cancelled');
    if (current && current.user.id !== session.user.id) return rejectSession('differentAccount');

    await dispatch(current ? renewSession(current, session.token) : startSession(session));
    if (getState().prompt.activeKind === 'signIn') dispatch(acceptPrompt());
    return createSuccess(session);
  };
}

export function signInWithPassword(mode: SignInMode, credentials: LogInRequest): AppThunk<Result<Session>> {
  return signIn('password', (apiClient) => apiClient[mode](credentials));
}

/** Sets a new password with an e-mailed code, which also signs the user in. */
export function signInWithResetCode(body: PasswordResetConfirmRequest): AppThunk<Result<Session>> {
  return signIn('password', (apiClient) => apiClient.confirmPasswordReset(body));
}

export function signInWithPlatform(): AppThunk<Result<Session>> {
  return async (dispatch, getState, { services }) => {
    const credential = await services.platformAuth.requestCredential();
    if (!credential.ok) return credential;
    const body = { ...credential.value, expectedUserId: getState().session.current?.user.id };
    return dispatch(signIn(body.provider, (apiClient) => apiClient.signInWithPlatform(body)));
  };
}
