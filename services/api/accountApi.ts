import type { AxiosInstance } from 'axios';
import type { Result } from '@/types/result';
import type { LogInRequest, Session, SignUpRequest } from './generated/types.gen';
import { zSession } from './generated/zod.gen';
import { buildRequestConfig, noContentSchema, parseResponse, type RequestContext } from './httpClient';

export interface AccountApi {
  signUp(body: SignUpRequest): Promise<Result<Session>>;
  logIn(body: LogInRequest): Promise<Result<Session>>;
  logOut(context: RequestContext): Promise<Result<null>>;
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    signUp: (body) => parseResponse(http.post('/auth/signup', body), zSession),
    logIn: (body) => parseResponse(http.post('/auth/login', body), zSession),
    logOut: (context) =>
      parseResponse(http.post('/auth/logout', {}, buildRequestConfig(context)), noContentSchema),
  };
}
