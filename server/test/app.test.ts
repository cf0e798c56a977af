import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { startTestServer } from './support/testServer.ts';

async function createClosedDatabase() {
  const pool = new pg.Pool();
  await pool.end();
  return drizzle({ client: pool });
}

describe('GET /health', () => {
  it('answers 200 when the database answers', async () => {
    const server = await startTestServer();

    expect((await server.sendRequest('GET', '/health')).status).toBe(200);
  });

  it('answers 503 when the database does not', async () => {
    const server = await startTestServer({ database: await createClosedDatabase() });

    expect((await server.sendRequest('GET', '/health')).status).toBe(503);
  });
});

describe('error responses', () => {
  it('reports an unknown route', async () => {
    const server = await startTestServer();

    const response = await server.sendRequest('GET', '/unknown');

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('reports malformed JSON', async () => {
    const server = await startTestServer();

    const response = await server.sendRequest('POST', '/auth/login', { body: '{"email":' });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('hides the details of an unexpected exception', async () => {
    const server = await startTestServer({
      identityVerifier: { verifyIdentity: () => Promise.reject(new TypeError('Internal detail')) },
    });

    const response = await server.signInWithPlatform();

    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'The server failed to handle the request.',
    });
  });
});
