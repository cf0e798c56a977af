import { describe, expect, it } from 'vitest';
import { createBlockingModel } from './support/blockingModel.ts';
import { startTestServer } from './support/testServer.ts';

async function startServerWithScanInFlight(SHUTDOWN_TIMEOUT_MS: string) {
  const { model, waitForCalls, unblockCalls } = createBlockingModel();
  const server = await startTestServer({ model, environment: { SHUTDOWN_TIMEOUT_MS } });
  const pendingScan = server.scanRoom((await server.signUp()).token);
  await waitForCalls(1);
  return { server, pendingScan, unblockCalls };
}

describe('closing the HTTP server', () => {
  it('finishes a request in flight, and does not wait for its keep-alive connection', async () => {
    const { server, pendingScan, unblockCalls } = await startServerWithScanInFlight('600000');

    const closed = server.close();
    unblockCalls();
    await closed;

    expect((await pendingScan).status).toBe(200);
  });

  it('refuses a new request while another is in flight', async () => {
    const { server, pendingScan, unblockCalls } = await startServerWithScanInFlight('600000');

    const closed = server.close();

    await expect(server.sendRequest('GET', '/health')).rejects.toThrow('fetch failed');
    unblockCalls();
    await Promise.all([pendingScan, closed]);
  });

  it('ends a request that exceeds SHUTDOWN_TIMEOUT_MS', async () => {
    const { server, pendingScan } = await startServerWithScanInFlight('100');

    const closed = server.close();

    await expect(pendingScan).rejects.toThrow('fetch failed');
    await closed;
  });
});
