import type { AxiosInstance } from 'axios';
import { createAccountApi, type AccountApi } from './accountApi';
import { createAiApi, type AiApi } from './aiApi';

export type ApiClient = AccountApi & AiApi;

export function createApiClient(http: AxiosInstance): ApiClient {
  return { ...createAccountApi(http), ...createAiApi(http) };
}
