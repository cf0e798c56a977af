import { Hono } from 'hono';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { createAppleTokenClient } from '../src/auth/platform/appleTokenClient.ts';
import { users } from '../src/db/schema.ts';
import { listenOnLoopback } from './support/listenOnLoopback.ts';
import { database, startTestServer } from './support/testServer.ts';

const { privateKey, publicKey } = await generateKeyPair('ES256', { extractable: true });
const appleConfig = {
  APPLE_BUNDLE_ID: 'com.example.app',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: await exportPKCS8(privateKey),
};
const authorizationCode = 'authorization-code';
const createErrorResponse = () => Response.json({ error: 'invalid_client' }, { status: 400 });

async function startServerWithMockApple(responseFactoryOverrides = {}) {
  const responseFactoryByPath = {
    '/auth/token': () => Response.json({ refresh_token: 'refresh-token' }),
    '/auth/revoke': () => new Response(null),
    ...responseFactoryOverrides,
  };
  const formByPath = {};
  const baseUrl = await listenOnLoopback(
    new Hono().post('*', async ({ req }) => {
      formByPath[req.path] = await req.parseBody();
      return responseFactoryByPath[req.path]();
    }),
  );
  const server = await startTestServer({
    appleTokenClient: await createAppleTokenClient(appleConfig, baseUrl),
  });
  return { server, formByPath };
}

describe('code exchange', () => {
  it('sends the authorization code', async () => {
    const { server, formByPath } = await startServerWithMockApple();

    await server.signInWithPlatform({ authorizationCode });

    expect(formByPath['/auth/token']).toMatchObject({
      client_id: 'com.example.app',
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
  });

  it('authenticates with a signed client secret', async () => {
    const { server, formByPath } = await startServerWithMockApple();

    await server.signInWithPlatform({ authorizationCode });

    expect(await jwtVerify(formByPath['/auth/token'].client_secret, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: {
        iss: 'TEAM123456',
        sub: 'com.example.app',
        aud: 'https://appleid.apple.com',
        exp: expect.any(Number),
      },
    });
  });

  it('does not send a Google code to Apple', async () => {
    const { server, formByPath } = await startServerWithMockApple();

    await server.signInWithPlatform({ provider: 'google', authorizationCode });

    expect(formByPath).toEqual({});
  });

  it.each([
    ['fails', createErrorResponse],
    ['stalls', () => new Promise(() => {})],
  ])('signs in when the exchange %s', async (_description, createResponse) => {
    const { server } = await startServerWithMockApple({ '/auth/token': createResponse });

    expect((await server.signInWithPlatform({ authorizationCode })).status).toBe(200);
  });

  it('logs Apple’s error code', async () => {
    const { server } = await startServerWithMockApple({ '/auth/token': createErrorResponse });

    await server.signInWithPlatform({ authorizationCode });

    expect(server.logLines.join()).toContain('"code":"invalid_client"');
  });
});

describe('revocation', () => {
  it('revokes the refresh token on account deletion', async () => {
    const { server, formByPath } = await startServerWithMockApple();
    const { body } = await server.signInWithPlatform({ authorizationCode });

    await server.deleteAccount(body.token);

    expect(formByPath['/auth/revoke']).toMatchObject({
      token: 'refresh-token',
      token_type_hint: 'refresh_token',
    });
  });

  it('keeps the refresh token through a sign-in without a code', async () => {
    const { server, formByPath } = await startServerWithMockApple();
    await server.signInWithPlatform({ authorizationCode });
    const { body } = await server.signInWithPlatform();

    await server.deleteAccount(body.token);

    expect(formByPath['/auth/revoke'].token).toBe('refresh-token');
  });

  it('deletes the account when the revocation fails', async () => {
    const { server } = await startServerWithMockApple({ '/auth/revoke': createErrorResponse });
    const { body } = await server.signInWithPlatform({ authorizationCode });

    expect((await server.deleteAccount(body.token)).status).toBe(204);
    expect(await database.$count(users)).toBe(0);
  });
});
