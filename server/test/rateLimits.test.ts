import { describe, expect, it } from 'vitest';
import { credentials, otherCredentials } from './support/apiClient.ts';
import { startTestServer } from './support/testServer.ts';

function sendForwardedSignUp(server, body, forwardedFor) {
  return server.sendRequest('POST', '/auth/signup', { body, headers: { 'X-Forwarded-For': forwardedFor } });
}

describe('login limit', () => {
  it('answers 429 with Retry-After past the limit for one e-mail address', async () => {
    const server = await startTestServer({ environment: { LOGIN_ATTEMPTS_PER_EMAIL: '1' } });
    await server.logIn();

    const response = await server.logIn();

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('counts attempts on different e-mail addresses from one client address', async () => {
    const server = await startTestServer({ environment: { LOGIN_ATTEMPTS_PER_ADDRESS: '1' } });
    await server.logIn();

    expect((await server.logIn(otherCredentials)).status).toBe(429);
  });

  it('resets the count for an e-mail address after a successful login', async () => {
    const server = await startTestServer({ environment: { LOGIN_ATTEMPTS_PER_EMAIL: '1' } });
    await server.signUp();
    await server.logIn();

    expect((await server.logIn()).status).toBe(200);
  });
});

describe('sign-up limit', () => {
  it('ignores X-Forwarded-For by default', async () => {
    const server = await startTestServer({ environment: { SIGNUPS_PER_ADDRESS: '1' } });
    await sendForwardedSignUp(server, credentials, '192.0.2.1');

    expect((await sendForwardedSignUp(server, otherCredentials, '192.0.2.2')).status).toBe(429);
  });

  it('counts each forwarded address separately behind a trusted proxy', async () => {
    const server = await startTestServer({
      environment: { SIGNUPS_PER_ADDRESS: '1', TRUSTED_PROXY_COUNT: '1' },
    });
    await sendForwardedSignUp(server, credentials, '192.0.2.1');

    expect((await sendForwardedSignUp(server, otherCredentials, '192.0.2.2')).status).toBe(201);
  });

  it('ignores entries that precede the trusted proxy’s', async () => {
    const server = await startTestServer({
      environment: { SIGNUPS_PER_ADDRESS: '1', TRUSTED_PROXY_COUNT: '1' },
    });
    await sendForwardedSignUp(server, credentials, '192.0.2.1');

    expect((await sendForwardedSignUp(server, otherCredentials, '192.0.2.2, 192.0.2.1')).status).toBe(429);
  });
});

describe('client address', () => {
  it.each([
    ['two addresses in one IPv6 /64', '2001:db8:0:1::1', '2001:DB8:0:1:ffff:ffff:ffff:ffff', 429],
    ['two IPv6 /64 networks', '2001:db8:0:1::1', '2001:db8:0:2::1', 201],
    ['an IPv4 address and its IPv6 mapping', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['two mapped IPv4 addresses', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 201],
    ['two entries that are not IP addresses', 'first', 'second', 429],
  ])('applies the limit to %s', async (_description, firstAddress, secondAddress, expectedStatus) => {
    const server = await startTestServer({
      environment: { SIGNUPS_PER_ADDRESS: '1', TRUSTED_PROXY_COUNT: '1' },
    });
    await sendForwardedSignUp(server, credentials, firstAddress);

    expect((await sendForwardedSignUp(server, otherCredentials, secondAddress)).status).toBe(expectedStatus);
  });
});

describe('platform sign-in limits', () => {
  it('counts a rejected token as a login attempt', async () => {
    const server = await startTestServer({ environment: { LOGIN_ATTEMPTS_PER_ADDRESS: '1' } });
    await server.signInWithPlatform({ identityToken: 'invalid' });

    expect((await server.signInWithPlatform()).status).toBe(429);
  });

  it('counts a new account as a sign-up', async () => {
    const server = await startTestServer({ environment: { SIGNUPS_PER_ADDRESS: '1' } });
    await server.signInWithPlatform({ identityToken: 'fake:first' });

    expect((await server.signInWithPlatform({ identityToken: 'fake:second' })).status).toBe(429);
  });

  it('does not count an existing account as a sign-up', async () => {
    const server = await startTestServer({ environment: { SIGNUPS_PER_ADDRESS: '1' } });
    await server.signInWithPlatform();

    expect((await server.signInWithPlatform()).status).toBe(200);
  });
});

describe('password reset limits', () => {
  it('sends at most five codes a day to one e-mail address', async () => {
    const server = await startTestServer();
    await server.signUp();

    await Promise.all(Array.from({ length: 8 }, () => server.requestPasswordReset()));

    expect(server.sentMessages).toHaveLength(5);
  });

  it('limits an unknown e-mail address too', async () => {
    const server = await startTestServer({ environment: { PASSWORD_RESETS_PER_EMAIL: '1' } });
    await server.requestPasswordReset('unknown@example.com');

    expect((await server.requestPasswordReset('unknown@example.com')).status).toBe(429);
  });

  it('counts requests for different e-mail addresses from one client address', async () => {
    const server = await startTestServer({ environment: { PASSWORD_RESETS_PER_ADDRESS: '1' } });
    await server.requestPasswordReset('first@example.com');

    expect((await server.requestPasswordReset('second@example.com')).status).toBe(429);
  });

  it('counts a guessed code as a login attempt', async () => {
    const server = await startTestServer({ environment: { LOGIN_ATTEMPTS_PER_ADDRESS: '1' } });
    await server.confirmPasswordReset('000000');

    expect((await server.confirmPasswordReset('000001')).status).toBe(429);
  });
});

describe('daily AI limit', () => {
  const environment = { AI_REQUESTS_PER_USER: '1' };

  it('rejects a request past the limit', async () => {
    const server = await startTestServer({ environment });
    const { token } = await server.signUp();
    await server.scanRoom(token);

    expect(await server.scanRoom(token)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('counts each user separately', async () => {
    const server = await startTestServer({ environment });
    await server.scanRoom((await server.signUp()).token);
    const { token } = await server.signUp(otherCredentials);

    expect((await server.scanRoom(token)).status).toBe(200);
  });

  it('does not count an invalid request', async () => {
    const server = await startTestServer({ environment });
    const { token } = await server.signUp();
    await server.scanRoom(token, { imageBase64: 'not a photo' });

    expect((await server.scanRoom(token)).status).toBe(200);
  });
});
