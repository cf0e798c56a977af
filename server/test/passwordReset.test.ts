import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { passwordResetCodes } from '../src/db/schema.ts';
import { credentials, otherCredentials } from './support/apiClient.ts';
import { database, startTestServer } from './support/testServer.ts';

const rejection = { status: 401, body: { code: 'invalid_credentials' } };

async function requestCode(server) {
  await server.requestPasswordReset();
  return server.sentMessages.at(-1).text.match(/\b\d{6}\b/)[0];
}

async function startPasswordReset(serverOptions = {}) {
  const server = await startTestServer(serverOptions);
  const session = await server.signUp();
  return { server, session, code: await requestCode(server) };
}

function sendWrongCodes(server, validCode, attemptCount) {
  const wrongCode = validCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => server.confirmPasswordReset(wrongCode)));
}

function backdateCode(minuteCount) {
  return database
    .update(passwordResetCodes)
    .set({ expiresAt: sql`${passwordResetCodes.expiresAt} - make_interval(mins => ${minuteCount})` });
}

describe('POST /auth/password-reset', () => {
  it('sends the code to the account’s address, ignoring case', async () => {
    const server = await startTestServer();
    await server.signUp();

    await server.requestPasswordReset(credentials.email.toUpperCase());

    expect(server.sentMessages).toMatchObject([{ to: credentials.email }]);
  });

  it('answers 204 and sends nothing for an unknown address', async () => {
    const server = await startTestServer();

    expect((await server.requestPasswordReset('unknown@example.com')).status).toBe(204);
    expect(server.sentMessages).toEqual([]);
  });

  it.each([credentials.email, 'unknown@example.com'])(
    'stores an argon2id hash for %s, so that timing is equal',
    async (email) => {
      const server = await startTestServer();
      await server.signUp();

      await server.requestPasswordReset(email);

      const [{ codeHash }] = await database.select().from(passwordResetCodes);
      expect(codeHash).toMatch(/^\$argon2id\$/);
    },
  );

  it('answers without waiting for the delivery', async () => {
    const server = await startTestServer({ mailer: { sendMessage: () => new Promise(() => {}) } });
    await server.signUp();

    expect((await server.requestPasswordReset()).status).toBe(204);
  });

  it('answers feature_disabled without a mailer', async () => {
    const server = await startTestServer({ mailer: undefined });

    expect(await server.requestPasswordReset()).toMatchObject({
      status: 400,
      body: { code: 'feature_disabled' },
    });
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('returns a new session for the same user', async () => {
    const { server, session, code } = await startPasswordReset();

    const { body } = await server.confirmPasswordReset(code);

    expect((await server.getAccount(body.token)).body.user).toEqual(session.user);
  });

  it('replaces the password', async () => {
    const { server, code } = await startPasswordReset();

    await server.confirmPasswordReset(code, { password: 'new password' });

    expect((await server.logIn({ password: 'new password' })).status).toBe(200);
    expect((await server.logIn({ password: credentials.password })).status).toBe(401);
  });

  it('revokes earlier sessions', async () => {
    const { server, session, code } = await startPasswordReset();

    await server.confirmPasswordReset(code);

    expect((await server.getAccount(session.token)).body.code).toBe('invalid_session');
  });

  it('clears the login limit for the address', async () => {
    const { server, code } = await startPasswordReset({ environment: { LOGIN_ATTEMPTS_PER_EMAIL: '1' } });
    await server.logIn({ password: 'forgotten' });

    await server.confirmPasswordReset(code, { password: 'new password' });

    expect((await server.logIn({ password: 'new password' })).status).toBe(200);
  });

  it('accepts spaces in a pasted code', async () => {
    const { server, code } = await startPasswordReset();

    expect((await server.confirmPasswordReset(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  it('explains a code of the wrong length to the user', async () => {
    const server = await startTestServer();

    expect((await server.confirmPasswordReset('12345')).body.message).toBe(
      'Enter the 6-digit code from the e-mail.',
    );
  });

  it('rejects the code of another account', async () => {
    const { server, code } = await startPasswordReset();
    await server.signUp(otherCredentials);

    expect(await server.confirmPasswordReset(code, { email: otherCredentials.email })).toMatchObject(
      rejection,
    );
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const { server, code } = await startPasswordReset();

    const responses = await Promise.all([
      server.confirmPasswordReset(code),
      server.confirmPasswordReset(code),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 401]);
  });

  it.each([
    [14, 200],
    [15, 401],
  ])('answers a code that is %i minutes old with %i', async (minuteCount, expectedStatus) => {
    const { server, code } = await startPasswordReset();

    await backdateCode(minuteCount);

    expect((await server.confirmPasswordReset(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the valid code after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
    const { server, code } = await startPasswordReset();

    await sendWrongCodes(server, code, attemptCount);

    expect((await server.confirmPasswordReset(code)).status).toBe(expectedStatus);
  });

  it('checks only five of twenty concurrent attempts', async () => {
    const { server, code } = await startPasswordReset();

    await sendWrongCodes(server, code, 20);

    expect(await database.select().from(passwordResetCodes)).toMatchObject([{ attemptCount: 5 }]);
  });

  it('rejects a code that a newer one replaced', async () => {
    const { server, code } = await startPasswordReset();

    await requestCode(server);

    expect(await server.confirmPasswordReset(code)).toMatchObject(rejection);
  });

  it('accepts a new code after the previous one ran out of attempts', async () => {
    const { server, code } = await startPasswordReset();
    await sendWrongCodes(server, code, 5);

    expect((await server.confirmPasswordReset(await requestCode(server))).status).toBe(200);
  });
});
