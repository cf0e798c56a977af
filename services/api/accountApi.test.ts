import axios, { AxiosError } from 'axios';
import { createAccountApi } from './accountApi';

function createRejectingApi(status, code) {
  const response = { status, data: { code, message: '' }, headers: {} };
  const adapter = (config) =>
    Promise.reject(new AxiosError('Request failed', undefined, config, undefined, response));
  return createAccountApi(axios.create({ adapter }));
}

it('maps a deletion that is refused with stale_session to staleSession', async () => {
  const { failure } = await createRejectingApi(401, 'stale_session').deleteAccount({ token: 'abc' });

  expect(failure).toEqual({ kind: 'staleSession' });
});

it('maps a sign-in that is refused with different_account to differentAccount', async () => {
  const accountApi = createRejectingApi(403, 'different_account');

  const { failure } = await accountApi.signInWithPlatform({ provider: 'google', identityToken: 'abc' });

  expect(failure).toEqual({ kind: 'differentAccount' });
});
