import type { ApiClient } from '@/services/api/apiClient';
import type { DevControls } from '@/dev/devControls';
import { createFakeAccountApi, type FakeAccountApi } from './createFakeAccountApi';
import { createFakeAiApi } from './createFakeAiApi';

export type FakeApiClient = ApiClient & FakeAccountApi;

/** Stands in for the server in screen tests: in-memory accounts and canned AI answers. */
export function createFakeApiClient(controls: DevControls): FakeApiClient {
  const accountApi = createFakeAccountApi();
  return { ...accountApi, ...createFakeAiApi(controls, (token) => accountApi.sessions.has(token)) };
}
