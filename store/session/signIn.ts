import type { LogInRequest } from '@/services/api/generated/types.gen';
import type { AppThunk } from '@/store/types';
import type { Result } from '@/types/result';
import type { Session } from '@/types/session';
import { startSession } from './sessionLifecycle';

export type SignInMode = 'logIn' | 'signUp';

export function signInWithPassword(mode: SignInMode, credentials: LogInRequest): AppThunk<Result<Session>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.apiClient[mode](credentials);
    if (result.ok) await dispatch(startSession(result.value));
    return result;
  };
}
