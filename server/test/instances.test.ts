import { describe, expect, it } from 'vitest';
import { createBlockingModel } from './support/blockingModel.ts';
import { startTestServer } from './support/testServer.ts';

function startTwoInstances(serverOptions = {}) {
  return Promise.all([startTestServer(serverOptions), startTestServer(serverOptions)]);
}

describe('two instances on one database', () => {
  it('share a session', async () => {
    const [first, second] = await startTwoInstances();

    const { token, user } = await first.signUp();

    expect((await second.getAccount(token)).body.user).toEqual(user);
  });

  it('share a revocation', async () => {
    const [first, second] = await startTwoInstances();
    const { token } = await first.signUp();
    await second.getAccount(token);

    await first.sendRequest('POST', '/auth/logout', { token });

    expect((await second.getAccount(token)).status).toBe(401);
  });

  it('share the login limit', async () => {
    const [first, second] = await startTwoInstances({ environment: { LOGIN_ATTEMPTS_PER_EMAIL: '1' } });

    await first.logIn();

    expect((await second.logIn()).status).toBe(429);
  });

  it('share the daily AI limit', async () => {
    const [first, second] = await startTwoInstances({ environment: { AI_REQUESTS_PER_USER: '1' } });
    const { token } = await first.signUp();

    await first.scanRoom(token);

    expect((await second.scanRoom(token)).status).toBe(429);
  });

  it('share the limit of three AI requests in flight per user', async () => {
    const { model, waitForCalls, unblockCalls } = createBlockingModel();
    const [first, second] = await startTwoInstances({ model });
    const { token } = await first.signUp();
    const pendingScans = [first.scanRoom(token), first.scanRoom(token), first.scanRoom(token)];
    await waitForCalls(3);

    const response = await second.scanRoom(token);
    unblockCalls();
    await Promise.all(pendingScans);

    expect(response.body.code).toBe('server_busy');
  });
});
