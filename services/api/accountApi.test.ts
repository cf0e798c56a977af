import axios, { AxiosError } from 'axios';
import { createAccountApi } from './accountApi';

it('maps a deletion that is refused with stale_session to staleSession', async () => {
  const response = { status: 401, data: { code: 'stale_session', message: '' }, headers: {} };
  const adapter = (config) =>
    Promise.reject(new AxiosError('Unauthorized', undefined, config, undefined, response));

  const { failure } = await createAccountApi(axios.create({ adapter })).deleteAccount({ token: 'abc' });

  expect(failure).toEqual({ kind: 'staleSession' });
});
