import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeModel } from '../dev/fakeModel/createFakeModel.ts';
import { credentials, jpegBase64 } from './support/apiClient.ts';
import { createBlockingModel } from './support/blockingModel.ts';
import { database, startTestServer } from './support/testServer.ts';

const labelText = 'Private label text\n    at line that resembles a stack frame';

function getLastEntry({ logLines }) {
  return JSON.parse(logLines.at(-1));
}

async function rejectUserInserts() {
  await database.execute(sql`alter table users add constraint reject_all check (false)`);
  onTestFinished(async () => {
    await database.execute(sql`alter table users drop constraint reject_all`);
  });
}

describe('redaction', () => {
  it('logs no password, token, address, label or photo for any route', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();

    await server.logIn();
    await server.signInWithPlatform({ identityToken: 'fake:private-subject' });
    await server.requestPasswordReset();
    await server.confirmPasswordReset('not a code', { password: credentials.password });
    await server.scanRoom(token);
    await server.checkProduct(token, { labelText });
    await server.generateRecipe(token, { surface: 'Private surface' });
    await server.getAccount(token);
    await server.deleteAccount(token);
    await server.sendRequest('POST', '/auth/logout', { token });
    await server.sendRequest('GET', `/${credentials.email}?token=${token}`);

    expect(server.logLines).toHaveLength(12);
    for (const secret of [
      credentials.email,
      credentials.password,
      token,
      jpegBase64,
      'private-subject',
      'Private',
    ]) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  it('omits the values that a database error holds', async () => {
    const server = await startTestServer();
    await rejectUserInserts();

    await server.signUp();

    expect(getLastEntry(server).status).toBe(500);
    expect(server.logLines.join()).not.toMatch(/user@example\.com|argon2id/);
  });

  it('omits a label that a model error echoes', async () => {
    const model = { ...createFakeModel(), doGenerate: () => Promise.reject(new Error(labelText)) };
    const server = await startTestServer({ model });

    await server.checkProduct((await server.signUp()).token, { labelText });

    expect(getLastEntry(server).status).toBe(502);
    expect(server.logLines.join()).not.toMatch(/Private label|resembles/);
  });
});

describe('diagnostics', () => {
  it('logs the route, type and source location of an unexpected exception', async () => {
    const identityVerifier = { verifyIdentity: () => Promise.reject(new TypeError('Internal detail')) };
    const server = await startTestServer({ identityVerifier });

    await server.signInWithPlatform();

    expect(getLastEntry(server)).toMatchObject({
      route: '/auth/platform',
      status: 500,
      error: {
        name: 'TypeError',
        stackFrames: expect.arrayContaining([expect.stringContaining('logging.test.ts')]),
      },
    });
  });

  it('logs the statement, SQLSTATE and constraint of a database error', async () => {
    const server = await startTestServer();
    await rejectUserInserts();

    await server.signUp();

    expect(getLastEntry(server).error).toMatchObject({
      query: expect.stringContaining('insert into "users"'),
      cause: { code: '23514', constraint: 'reject_all' },
    });
  });

  it('logs a client disconnect as an abort, not a failure', async () => {
    const { model, waitForCalls } = createBlockingModel();
    const server = await startTestServer({ model });
    const controller = new AbortController();
    const pendingScan = server.scanRoom((await server.signUp()).token, {}, controller.signal);
    await waitForCalls(1);

    controller.abort();

    await expect(pendingScan).rejects.toThrow('aborted');
    await expect.poll(() => getLastEntry(server).msg).toBe('Request aborted');
  });
});
