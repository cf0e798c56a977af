import { randomUUID } from 'node:crypto';
import { generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it, vi } from 'vitest';
import { createIdentityVerifier } from '../src/auth/platform/identityVerifier.ts';
import { deleteExpiredRows } from '../src/cleanup.ts';
import { createJwksResponse, signIdentityToken, startMockJwks } from './support/mockIdentityProvider.ts';
import { database, startTestServer } from './support/testServer.ts';

const nonce = 'expected-nonce';
const nowSeconds = Math.floor(Date.now() / 1000);
const commonClaims = {
  sub: '001234',
  exp: nowSeconds + 3600,
  email: 'User@example.com',
  email_verified: true,
};
const appleClaims = { ...commonClaims, iss: 'https://appleid.apple.com', aud: 'com.example.app', nonce };
const googleClaims = { ...commonClaims, iss: 'https://accounts.google.com', aud: 'web-client-id' };
const rejection = { status: 401, body: { code: 'invalid_credentials' } };

async function startServerWithVerifier(createResponse = createJwksResponse) {
  const jwksUrl = await startMockJwks(createResponse);
  return startTestServer({
    identityVerifier: createIdentityVerifier({
      apple: { audience: appleClaims.aud, jwksUrl },
      google: { audience: googleClaims.aud, jwksUrl },
    }),
  });
}

/** Starts another instance for each call. */
async function sendToken(provider, identityToken, fields = {}) {
  const server = await startServerWithVerifier();
  return server.signInWithPlatform({ provider, identityToken, nonce, ...fields });
}

describe.each([
  ['apple', appleClaims],
  ['google', googleClaims],
])('%s identity token', (provider, claims) => {
  it('signs in with a valid token', async () => {
    const response = await sendToken(provider, await signIdentityToken(claims));

    expect(response).toMatchObject({ status: 200, body: { user: { email: 'user@example.com' } } });
  });

  it.each([
    ['another audience', { aud: 'other-app' }],
    ['no audience', { aud: undefined }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['a past expiry', { exp: nowSeconds - 60 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('rejects a token with %s', async (_description, overrides) => {
    const token = await signIdentityToken({ ...claims, ...overrides });

    expect(await sendToken(provider, token)).toMatchObject(rejection);
  });

  it('rejects a signature from another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect(await sendToken(provider, await signIdentityToken(claims, { privateKey }))).toMatchObject(
      rejection,
    );
  });

  it('rejects an unknown key id', async () => {
    const token = await signIdentityToken(claims, { keyId: 'unknown' });

    expect(await sendToken(provider, token)).toMatchObject(rejection);
  });

  it('rejects an unsigned token', async () => {
    expect(await sendToken(provider, new UnsecuredJWT(claims).encode())).toMatchObject(rejection);
  });

  it('rejects a symmetric signature', async () => {
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32));

    expect(await sendToken(provider, token)).toMatchObject(rejection);
  });

  it('answers feature_disabled when the provider is not configured', async () => {
    const server = await startTestServer({ identityVerifier: createIdentityVerifier({}) });
    const identityToken = await signIdentityToken(claims);

    const response = await server.signInWithPlatform({ provider, identityToken, nonce });

    expect(response).toMatchObject({ status: 400, body: { code: 'feature_disabled' } });
  });
});

describe('nonce', () => {
  it.each([
    ['differs', nonce, 'other-nonce'],
    ['is missing from the request', nonce, undefined],
    ['is missing from the token', undefined, nonce],
    ['is missing from both', undefined, undefined],
  ])('rejects an Apple token when the nonce %s', async (_description, tokenNonce, requestNonce) => {
    const token = await signIdentityToken({ ...appleClaims, nonce: tokenNonce });

    expect(await sendToken('apple', token, { nonce: requestNonce })).toMatchObject(rejection);
  });

  it('accepts a Google token without a nonce', async () => {
    const token = await signIdentityToken(googleClaims);

    expect((await sendToken('google', token, { nonce: undefined })).status).toBe(200);
  });
});

describe('token reuse', () => {
  it('rejects an Apple token that another instance has accepted', async () => {
    const token = await signIdentityToken(appleClaims);
    await sendToken('apple', token);

    expect(await sendToken('apple', token)).toMatchObject(rejection);
  });

  it('accepts one of two concurrent requests with the same Apple token', async () => {
    const identityToken = await signIdentityToken(appleClaims);
    const servers = [await startServerWithVerifier(), await startServerWithVerifier()];

    const responses = await Promise.all(
      servers.map((server) => server.signInWithPlatform({ identityToken, nonce })),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 401]);
  });

  it('rejects an Apple token that was refused with different_account', async () => {
    const token = await signIdentityToken(appleClaims);
    await sendToken('apple', token, { expectedUserId: randomUUID() });

    expect(await sendToken('apple', token)).toMatchObject(rejection);
  });

  it('rejects a used Apple token after a cleanup within the clock tolerance', async () => {
    const token = await signIdentityToken({ ...appleClaims, exp: Math.floor(Date.now() / 1000) - 1 });
    expect((await sendToken('apple', token)).status).toBe(200);

    await deleteExpiredRows(database);

    expect(await sendToken('apple', token)).toMatchObject(rejection);
  });

  it('accepts the same Apple user with a new nonce', async () => {
    await sendToken('apple', await signIdentityToken(appleClaims));
    const token = await signIdentityToken({ ...appleClaims, nonce: 'new-nonce' });

    expect((await sendToken('apple', token, { nonce: 'new-nonce' })).status).toBe(200);
  });

  it('accepts a Google token twice, even with a nonce claim', async () => {
    const token = await signIdentityToken({ ...googleClaims, nonce });
    await sendToken('google', token);

    expect((await sendToken('google', token)).status).toBe(200);
  });
});

describe('e-mail claim', () => {
  it.each([
    [{ email_verified: 'true' }, 'user@example.com'],
    [{ email_verified: 'false' }, null],
    [{ email_verified: false }, null],
    [{ email: undefined }, null],
  ])('maps %o to %s', async (overrides, expectedEmail) => {
    const { body } = await sendToken('apple', await signIdentityToken({ ...appleClaims, ...overrides }));

    expect(body.user.email).toBe(expectedEmail);
  });
});

describe('JWKS outage', () => {
  const createErrorResponse = () => new Response(null, { status: 500 });

  async function signInWithApple(server) {
    return server.signInWithPlatform({ identityToken: await signIdentityToken(appleClaims), nonce });
  }

  it.each([
    ['status 500', createErrorResponse],
    ['an HTML page', () => new Response('<html></html>')],
  ])('answers 503 for %s', async (_description, createResponse) => {
    const server = await startServerWithVerifier(createResponse);

    expect(await signInWithApple(server)).toMatchObject({
      status: 503,
      body: { code: 'identity_provider_unavailable' },
    });
  });

  it('recovers when the outage ends', async () => {
    const server = await startServerWithVerifier(
      vi.fn(createJwksResponse).mockImplementationOnce(createErrorResponse),
    );
    await signInWithApple(server);

    expect((await signInWithApple(server)).status).toBe(200);
  });
});
