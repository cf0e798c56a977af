import axios, { AxiosError } from 'axios';
import { createApiClient } from './apiClient';

const task = { title: 'Wipe the table', detail: '', estMinutes: 3 };

function scanWithAdapter(adapter) {
  return createApiClient(axios.create({ adapter })).scanRoom(
    { imageBase64: '', timeBudgetMin: 10 },
    { token: 'abc' },
  );
}

function scanWithResponse(status, data, headers = {}) {
  return scanWithAdapter(async (config) => {
    const response = { status, data, headers, config };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, undefined, response);
    return response;
  });
}

describe('API client', () => {
  it('sends an AI request with the token and a 60 s timeout', async () => {
    const adapter = jest.fn(async () => ({ status: 200, data: {} }));

    await scanWithAdapter(adapter);

    expect(adapter.mock.calls[0][0]).toMatchObject({
      timeout: 60_000,
      headers: { Authorization: 'Bearer abc' },
    });
  });

  it.each([{ unknownField: 1 }, { estMinutes: 61 }])('rejects a task with %o', async (fields) => {
    const result = await scanWithResponse(200, { isRoomVisible: true, tasks: [{ ...task, ...fields }] });

    expect(result.failure).toEqual({ kind: 'invalidOutput' });
  });

  it.each([
    [401, 'invalid_session', 'invalidSession'],
    [413, 'payload_too_large', 'rejected'],
    [422, 'invalid_model_output', 'invalidOutput'],
    [504, 'model_timeout', 'connection'],
  ])('maps %i %s to %s', async (status, code, expectedKind) => {
    expect((await scanWithResponse(status, { code, message: '' })).failure.kind).toBe(expectedKind);
  });

  it('reads Retry-After', async () => {
    const result = await scanWithResponse(
      429,
      { code: 'rate_limited', message: '' },
      { 'retry-after': '120' },
    );

    expect(result.failure).toEqual({ kind: 'rateLimited', retryAfterSeconds: 120 });
  });

  it('maps a network error to a connection failure', async () => {
    const result = await scanWithAdapter(() =>
      Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK')),
    );

    expect(result.failure).toEqual({ kind: 'connection' });
  });
});
