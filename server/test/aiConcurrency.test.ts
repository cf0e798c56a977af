import { describe, expect, it } from 'vitest';
import { acquireLease, releaseLease } from '../src/ai/leases.ts';
import { aiRequestLeases } from '../src/db/schema.ts';
import { otherCredentials } from './support/apiClient.ts';
import { providers, startMockProvider } from './support/mockProvider.ts';
import { startStalledUpload } from './support/stalledUpload.ts';
import { database, startTestServer } from './support/testServer.ts';

const singleSlotEnvironment = { AI_CONCURRENCY_PER_INSTANCE: '1', AI_CONCURRENCY_PER_USER: '1' };

async function waitForLeaseCount(expectedCount: number) {
  await expect.poll(() => database.$count(aiRequestLeases)).toBe(expectedCount);
}

async function startServerWithRequestInFlight(environment) {
  const server = await startTestServer({ environment });
  const { token } = await server.signUp();
  const upload = startStalledUpload(server.url, token);
  await waitForLeaseCount(1);
  return { server, token, upload };
}

describe.each(['AI_CONCURRENCY_PER_INSTANCE', 'AI_CONCURRENCY_PER_USER'])('%s', (variable) => {
  const environment = { [variable]: '1' };

  it('answers 503 with Retry-After at the limit', async () => {
    const { server, token } = await startServerWithRequestInFlight(environment);

    const response = await server.scanRoom(token);

    expect(response).toMatchObject({ status: 503, body: { code: 'server_busy' } });
    expect(response.headers.get('Retry-After')).toBe('5');
  });

  it('answers before the body arrives', async () => {
    const { server, token } = await startServerWithRequestInFlight(environment);

    expect(await startStalledUpload(server.url, token).outcome).toHaveProperty('statusCode', 503);
  });

  it('is checked after authentication', async () => {
    const { server } = await startServerWithRequestInFlight(environment);

    expect((await server.scanRoom('invalid-token')).status).toBe(401);
  });

  it.each([
    ['successful', {}],
    ['failed', { imageBase64: 'not a photo' }],
  ])('releases the slot of a %s request', async (_description, fields) => {
    const server = await startTestServer({ environment });
    const { token } = await server.signUp();

    await server.scanRoom(token, fields);

    expect((await server.scanRoom(token)).status).toBe(200);
  });
});

describe('another user', () => {
  it.each([
    ['AI_CONCURRENCY_PER_INSTANCE', 503],
    ['AI_CONCURRENCY_PER_USER', 200],
  ])('at the limit %s gets status %i', async (variable, expectedStatus) => {
    const { server } = await startServerWithRequestInFlight({ [variable]: '1' });
    const { token } = await server.signUp(otherCredentials);

    expect((await server.scanRoom(token)).status).toBe(expectedStatus);
  });
});

describe('leases', () => {
  it('grants exactly slotCount of twenty concurrent requests', async () => {
    const { user } = await (await startTestServer()).signUp();
    const request = { userId: user.id, slotCount: 3, lifetimeMs: 60_000 };

    const leases = await Promise.all(Array.from({ length: 20 }, () => acquireLease(database, request)));

    expect(leases.filter(Boolean)).toHaveLength(3);
  });

  it('reuses the expired lease of a crashed instance', async () => {
    const server = await startTestServer({ environment: singleSlotEnvironment });
    const { token, user } = await server.signUp();

    await acquireLease(database, { userId: user.id, slotCount: 1, lifetimeMs: 0 });

    expect((await server.scanRoom(token)).status).toBe(200);
  });

  it('keeps a reused slot when its expired lease is released', async () => {
    const { user } = await (await startTestServer()).signUp();
    const expiredLease = await acquireLease(database, { userId: user.id, slotCount: 1, lifetimeMs: 0 });
    await acquireLease(database, { userId: user.id, slotCount: 1, lifetimeMs: 60_000 });

    await releaseLease(database, expiredLease);

    expect(await database.$count(aiRequestLeases)).toBe(1);
  });
});

describe('stalled upload', () => {
  const environment = { ...singleSlotEnvironment, UPLOAD_TIMEOUT_MS: '2000' };

  it('gets 408 after UPLOAD_TIMEOUT_MS', async () => {
    const { upload } = await startServerWithRequestInFlight(environment);

    expect(await upload.outcome).toHaveProperty('statusCode', 408);
  });

  it('releases its slots after the timeout', async () => {
    const { server, token, upload } = await startServerWithRequestInFlight(environment);

    await upload.outcome;

    await expect.poll(() => server.scanRoom(token)).toMatchObject({ status: 200 });
  });
});

describe('client disconnect', () => {
  it('releases the slots of an unfinished upload', async () => {
    const { server, token, upload } = await startServerWithRequestInFlight(singleSlotEnvironment);

    upload.closeConnection();

    await expect.poll(() => server.scanRoom(token)).toMatchObject({ status: 200 });
  });

  it.each(providers)('aborts the request to $name', async (provider) => {
    const providerSignals: AbortSignal[] = [];
    const { model } = await startMockProvider(provider, (request) => {
      providerSignals.push(request.signal);
      return new Promise(() => {});
    });
    const server = await startTestServer({ model });
    const controller = new AbortController();
    const pendingScan = server.scanRoom((await server.signUp()).token, {}, controller.signal);
    await expect.poll(() => providerSignals).toHaveLength(1);

    controller.abort();

    await expect(pendingScan).rejects.toThrow('aborted');
    await expect.poll(() => providerSignals[0].aborted).toBe(true);
  });
});
