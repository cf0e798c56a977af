import { describe, expect, it } from 'vitest';
import { jpegBase64 } from './support/apiClient.ts';
import { providers, startMockProvider } from './support/mockProvider.ts';
import { startTestServer } from './support/testServer.ts';

const result = { isRoomVisible: true, tasks: [{ title: 'Wipe the table', detail: '', estMinutes: 3 }] };
const resultJson = JSON.stringify(result);

async function scanThroughProvider(provider, createResponse, environment = {}) {
  const { model, requestBodies } = await startMockProvider(provider, createResponse);
  const server = await startTestServer({ model, environment });
  const { token } = await server.signUp();
  return { response: await server.scanRoom(token), requestBodies, logLines: server.logLines };
}

describe.each(providers)('$name client', (provider) => {
  const createAnswer = () => Response.json(provider.buildAnswer(resultJson));

  it('returns the model output', async () => {
    const { response } = await scanThroughProvider(provider, createAnswer);

    expect(response).toMatchObject({ status: 200, body: result });
  });

  it('sends the photo', async () => {
    const { requestBodies } = await scanThroughProvider(provider, createAnswer);

    expect(requestBodies[0]).toContain(jpegBase64);
  });

  it('sends the output schema', async () => {
    const { requestBodies } = await scanThroughProvider(provider, createAnswer);

    expect(requestBodies[0]).toContain('"required":["isRoomVisible","tasks"]');
  });

  it.each([
    ['a bad shape', provider.buildAnswer('{"tasks":"none"}')],
    ['a refusal', provider.buildRefusal()],
    ['a truncated answer', provider.buildTruncation(resultJson.slice(0, 40))],
  ])('answers 422 for %s', async (_description, body) => {
    const { response } = await scanThroughProvider(provider, () => Response.json(body));

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_model_output' } });
  });

  it.each([429, 500])('answers 502 for provider status %i', async (status) => {
    const { response } = await scanThroughProvider(provider, () => Response.json({}, { status }));

    expect(response).toMatchObject({ status: 502, body: { code: 'model_unavailable' } });
  });

  it('does not retry a failed request', async () => {
    const { requestBodies } = await scanThroughProvider(provider, () => Response.json({}, { status: 500 }));

    expect(requestBodies).toHaveLength(1);
  });

  it('answers 504 when the provider stalls', async () => {
    const { response } = await scanThroughProvider(provider, () => new Promise(() => {}), {
      AI_TIMEOUT_MS: '100',
    });

    expect(response).toMatchObject({ status: 504, body: { code: 'model_timeout' } });
  });

  it('logs a provider error without the photo that it echoes', async () => {
    const errorBody = { type: 'error', error: { type: 'invalid_request_error', message: jpegBase64 } };

    const { logLines } = await scanThroughProvider(provider, () => Response.json(errorBody, { status: 400 }));

    expect(logLines.join()).toContain('"statusCode":400');
    expect(logLines.join()).not.toContain(jpegBase64);
  });
});

it('tells OpenAI not to store the request', async () => {
  const openAi = providers.find((provider) => provider.name === 'openai');

  const { requestBodies } = await scanThroughProvider(openAi, () =>
    Response.json(openAi.buildAnswer(resultJson)),
  );

  expect(JSON.parse(requestBodies[0]).store).toBe(false);
});
