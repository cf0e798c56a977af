import { describe, expect, it } from 'vitest';
import { acquireLease } from '../src/ai/leases.ts';
import { sessions } from '../src/db/schema.ts';
import { otherCredentials } from './support/apiClient.ts';
import { selectAllRows } from './support/testDatabase.ts';
import { database, startTestServer } from './support/testServer.ts';

function setSessionAgeMinutes(minuteCount: number) {
  return database.update(sessions).set({ createdAt: new Date(Date.now() - minuteCount * 60_000) });
}

describe('GET /account', () => {
  it('requires a session', async () => {
    const server = await startTestServer();

    expect(await server.getAccount()).toMatchObject({ status: 401, body: { code: 'invalid_session' } });
  });

  it.each([
    [14, true],
    [16, false],
  ])('reports a %i-minute-old session with isSessionFresh %s', async (minuteCount, isSessionFresh) => {
    const server = await startTestServer();
    const { token, user } = await server.signUp();

    await setSessionAgeMinutes(minuteCount);

    expect((await server.getAccount(token)).body).toEqual({ user, isSessionFresh });
  });

  it('forbids caching', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();

    expect((await server.getAccount(token)).headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('DELETE /account', () => {
  it('makes the old credentials fail', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();

    expect((await server.deleteAccount(token)).status).toBe(204);
    expect((await server.logIn()).body.code).toBe('invalid_credentials');
  });

  it('keeps the account when the session is stale', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();
    await setSessionAgeMinutes(16);

    expect(await server.deleteAccount(token)).toMatchObject({ status: 401, body: { code: 'stale_session' } });
    expect((await server.getAccount(token)).status).toBe(200);
  });

  it('answers a repeated request with invalid_session', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();
    await server.deleteAccount(token);

    expect((await server.deleteAccount(token)).body.code).toBe('invalid_session');
  });

  it('leaves only the counters for the client address', async () => {
    const server = await startTestServer();
    const { token, user } = await server.signUp();
    await server.logIn();
    await server.logIn({ password: 'wrong' });
    await server.requestPasswordReset();
    await server.scanRoom(token);
    await acquireLease(database, { userId: user.id, slotCount: 1, lifetimeMs: 60_000 });

    await server.deleteAccount(token);

    const rows = await selectAllRows(database);
    expect(rows.filter((row) => !row.key?.includes('-address:'))).toEqual([]);
  });

  it('gives a new account with the same address a new id', async () => {
    const server = await startTestServer();
    const { token, user } = await server.signUp();

    await server.deleteAccount(token);

    expect((await server.signUp()).user.id).not.toBe(user.id);
  });

  it('leaves other accounts intact', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();
    const otherSession = await server.signUp(otherCredentials);

    await server.deleteAccount(token);

    expect((await server.getAccount(otherSession.token)).status).toBe(200);
  });
});
