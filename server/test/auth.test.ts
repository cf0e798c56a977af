import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { hashPassword } from '../src/auth/hashes.ts';
import { runInTransaction } from '../src/db/connection.ts';
import { sessions, users } from '../src/db/schema.ts';
import { credentials } from './support/apiClient.ts';
import { selectAllRows } from './support/testDatabase.ts';
import { database, startTestServer } from './support/testServer.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

function setSessionIdleDays(dayCount: number) {
  return database.update(sessions).set({ lastUsedAt: new Date(Date.now() - dayCount * DAY_MS) });
}

async function countBlockedQueries() {
  const { rowCount } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

describe('POST /auth/signup', () => {
  it('returns a session for the new user', async () => {
    const server = await startTestServer();

    const response = await server.sendRequest('POST', '/auth/signup', { body: credentials });

    expect(response).toMatchObject({
      status: 201,
      body: { token: expect.stringMatching(/^[\w-]{43}$/), user: { email: credentials.email } },
    });
  });

  it('hashes the password with argon2id', async () => {
    const server = await startTestServer();

    await server.signUp();

    const [user] = await database.select().from(users);
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async () => {
    const server = await startTestServer();

    const { token } = await server.signUp();

    expect(JSON.stringify(await selectAllRows(database))).not.toContain(token);
  });

  it('rejects a registered e-mail address in another case', async () => {
    const server = await startTestServer();
    await server.signUp({ ...credentials, email: 'user@example.com' });

    const body = { ...credentials, email: 'USER@example.com' };
    const response = await server.sendRequest('POST', '/auth/signup', { body });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it.each([
    ['email', 'not-an-address', 'Enter a valid e-mail address.'],
    ['password', '7 chars', 'A password has 8 to 128 characters.'],
    ['password', 'x'.repeat(129), 'A password has 8 to 128 characters.'],
  ])('explains an invalid %s to the user', async (field, value, expectedMessage) => {
    const server = await startTestServer();

    const body = { ...credentials, [field]: value };
    const response = await server.sendRequest('POST', '/auth/signup', { body });

    expect(response).toMatchObject({ status: 400, body: { message: expectedMessage } });
  });
});

describe('POST /auth/login', () => {
  it('ignores case and outer spaces in the e-mail address', async () => {
    const server = await startTestServer();
    const { user } = await server.signUp({ ...credentials, email: 'user@example.com' });

    const body = { ...credentials, email: ' User@Example.com ' };
    const response = await server.sendRequest('POST', '/auth/login', { body });

    expect(response).toMatchObject({ status: 200, body: { user } });
  });

  it('accepts an accented password in another Unicode normal form', async () => {
    const server = await startTestServer();
    await server.signUp({ ...credentials, password: 'café crème'.normalize('NFC') });

    const body = { ...credentials, password: 'café crème'.normalize('NFD') };
    const response = await server.sendRequest('POST', '/auth/login', { body });

    expect(response.status).toBe(200);
  });

  it('rejects a password that is replaced during its verification', async () => {
    const server = await startTestServer();
    await server.signUp();

    const { pendingLogin } = await runInTransaction(database, async (transaction) => {
      await transaction.update(users).set({ passwordHash: await hashPassword('replacement password') });
      const pendingLogin = server.logIn();
      await expect.poll(countBlockedQueries).toBe(1);
      return { pendingLogin };
    });

    expect((await pendingLogin).status).toBe(401);
  });

  it.each([{ email: 'unknown@example.com' }, { password: 'wrong' }])(
    'gives one message for %o',
    async (field) => {
      const server = await startTestServer();
      await server.signUp();

      const response = await server.sendRequest('POST', '/auth/login', {
        body: { ...credentials, ...field },
      });

      expect(response).toMatchObject({
        status: 401,
        body: { code: 'invalid_credentials', message: 'That e-mail or password isn’t right.' },
      });
    },
  );
});

describe('sessions', () => {
  it('revokes the token on logout', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();

    await server.sendRequest('POST', '/auth/logout', { token });

    expect((await server.scanRoom(token)).body.code).toBe('invalid_session');
  });

  it('expires after 90 idle days', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();

    await setSessionIdleDays(91);

    expect((await server.scanRoom(token)).body.code).toBe('invalid_session');
  });

  it('restarts the idle timeout on use', async () => {
    const server = await startTestServer();
    const { token } = await server.signUp();
    await setSessionIdleDays(89);

    await server.scanRoom(token);

    const [session] = await database.select().from(sessions);
    expect(Date.now() - session.lastUsedAt.getTime()).toBeLessThan(DAY_MS);
  });
});
