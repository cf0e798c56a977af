import { describe, expect, it } from 'vitest';
import { upsertPlatformUser } from '../src/auth/platform/platformUsers.ts';
import { createResetCode } from '../src/auth/passwordReset/resetCodes.ts';
import { sessions, users } from '../src/db/schema.ts';
import { credentials } from './support/apiClient.ts';
import { database, startTestServer } from './support/testServer.ts';

describe('platform account', () => {
  it('is created once by concurrent first sign-ins', async () => {
    const server = await startTestServer();

    const [first, second] = await Promise.all([server.signInWithPlatform(), server.signInWithPlatform()]);

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('differs between providers for the same subject', async () => {
    const server = await startTestServer();

    const apple = await server.signInWithPlatform({ provider: 'apple' });
    const google = await server.signInWithPlatform({ provider: 'google' });

    expect(google.body.user.id).not.toBe(apple.body.user.id);
  });

  it.each([
    ['new@example.com', 'new@example.com'],
    [null, 'old@example.com'],
  ])('after a sign-in with address %s has address %s', async (email, expectedEmail) => {
    const identity = { provider: 'apple', subject: '001234' } as const;
    const { id } = await upsertPlatformUser(database, { ...identity, email: 'old@example.com' });

    expect(await upsertPlatformUser(database, { ...identity, email })).toEqual({ id, email: expectedEmail });
  });
});

describe('platform sign-in with expectedUserId', () => {
  async function startServerWithUser() {
    const server = await startTestServer();
    const { body } = await server.signInWithPlatform();
    return { server, expectedUserId: body.user.id, token: body.token };
  }

  it('creates a session for that user', async () => {
    const { server, expectedUserId } = await startServerWithUser();

    const { body } = await server.signInWithPlatform({ expectedUserId });

    expect((await server.getAccount(body.token)).body.user.id).toBe(expectedUserId);
  });

  it('answers different_account for another identity', async () => {
    const { server, expectedUserId } = await startServerWithUser();

    const response = await server.signInWithPlatform({ identityToken: 'fake:other', expectedUserId });

    expect(response).toMatchObject({ status: 403, body: { code: 'different_account' } });
  });

  it('creates no account for an unknown identity', async () => {
    const { server, expectedUserId } = await startServerWithUser();

    await server.signInWithPlatform({ identityToken: 'fake:other', expectedUserId });

    expect(await database.$count(users)).toBe(1);
  });

  it('creates no session for another existing account', async () => {
    const { server, expectedUserId } = await startServerWithUser();
    await server.signInWithPlatform({ identityToken: 'fake:other' });
    const expectedSessionCount = await database.$count(sessions);

    await server.signInWithPlatform({ identityToken: 'fake:other', expectedUserId });

    expect(await database.$count(sessions)).toBe(expectedSessionCount);
  });

  it('does not create a deleted account again', async () => {
    const { server, expectedUserId, token } = await startServerWithUser();
    await server.deleteAccount(token);

    await server.signInWithPlatform({ expectedUserId });

    expect(await database.$count(users)).toBe(0);
  });
});

describe('platform account with the same e-mail address as a password account', () => {
  it('does not sign in to the password account', async () => {
    const server = await startTestServer();
    const { user } = await server.signUp();

    const { body } = await server.signInWithPlatform();

    expect(body.user.email).toBe(user.email);
    expect(body.user.id).not.toBe(user.id);
  });

  it('does not block the password account’s sign-up and login', async () => {
    const server = await startTestServer();
    await server.signInWithPlatform();

    const { user } = await server.signUp();

    expect((await server.logIn()).body.user.id).toBe(user.id);
  });

  it('receives no reset code', async () => {
    const server = await startTestServer();
    await server.signInWithPlatform();

    await server.requestPasswordReset();

    expect(server.sentMessages).toEqual([]);
  });

  it('cannot be reached with a valid reset code', async () => {
    const server = await startTestServer();
    await server.signInWithPlatform();
    const code = await createResetCode(database, credentials.email);

    expect((await server.confirmPasswordReset(code)).status).toBe(401);
  });

  it('does not clear the password account’s limits when it is deleted', async () => {
    const server = await startTestServer({ environment: { PASSWORD_RESETS_PER_EMAIL: '1' } });
    await server.signUp();
    await server.requestPasswordReset();
    const { body } = await server.signInWithPlatform();

    await server.deleteAccount(body.token);

    expect((await server.requestPasswordReset()).status).toBe(429);
  });
});
