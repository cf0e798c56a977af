import type { AxiosInstance } from 'axios';
import type { Result } from '@/types/result';
import type {
  Account,
  LogInRequest,
  PasswordResetConfirmRequest,
  PasswordResetRequest,
  PlatformSignInRequest,
  Session,
  SignUpRequest,
} from './generated/types.gen';
import { zAccount, zSession } from './generated/zod.gen';
import { buildRequestConfig, noContentSchema, parseResponse, type RequestContext } from './httpClient';

export interface AccountApi {
  signUp(body: SignUpRequest): Promise<Result<Session>>;
  logIn(body: LogInRequest): Promise<Result<Session>>;
  signInWithPlatform(body: PlatformSignInRequest): Promise<Result<Session>>;
  logOut(context: RequestContext): Promise<Result<null>>;
  requestPasswordReset(body: PasswordResetRequest): Promise<Result<null>>;
  confirmPasswordReset(body: PasswordResetConfirmRequest): Promise<Result<Session>>;
  getAccount(context: RequestContext): Promise<Result<Account>>;
  deleteAccount(context: RequestContext): Promise<Result<null>>;
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    signUp: (body) => parseResponse(http.post('/auth/signup', body), zSession),
    logIn: (body) => parseResponse(http.post('/auth/login', body), zSession),
    signInWithPlatform: (body) => parseResponse(http.post('/auth/platform', body), zSession),
    logOut: (context) =>
      parseResponse(http.post('/auth/logout', {}, buildRequestConfig(context)), noContentSchema),
    requestPasswordReset: (body) => parseResponse(http.post('/auth/password-reset', body), noContentSchema),
    confirmPasswordReset: (body) => parseResponse(http.post('/auth/password-reset/confirm', body), zSession),
    getAccount: (context) => parseResponse(http.get('/account', buildRequestConfig(context)), zAccount),
    deleteAccount: (context) =>
      parseResponse(http.delete('/account', buildRequestConfig(context)), noContentSchema),
  };
}
