import { afterAll, beforeEach } from 'vitest';
import { createFakeModel } from '../../dev/fakeModel/createFakeModel.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig, type Environment } from '../../src/config.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createLogger } from '../../src/logger.ts';
import { listenOnLoopback } from './listenOnLoopback.ts';
import { createTestDatabase, truncateTables } from './testDatabase.ts';

// Each test file that imports this module gets its own database, emptied before each test.
const testDatabase = await createTestDatabase();
export const { database } = testDatabase;
beforeEach(() => truncateTables(database));
afterAll(testDatabase.dropDatabase);

export const credentials = { email: 'user@example.com', password: 'correct horse battery' };

export const jpegBase64 = Buffer.concat([
  Buffer.from([0xff, 0xd8, 0xff]),
  Buffer.from('private photo bytes'),
]).toString('base64');

interface RequestOptions {
  /** A string is sent as it is; any other value as JSON. */
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Starts the real app over HTTP, with fakes for every dependency but the database. */
export async function startTestServer({
  environment,
  ...overrides
}: Partial<Dependencies> & { environment?: Environment } = {}) {
  const logLines: string[] = [];
  const url = await listenOnLoopback(
    createApp({
      config: parseConfig({ DATABASE_URL: testDatabase.url, ...environment }),
      database,
      logger: createLogger('debug', { write: (line) => logLines.push(line) }),
      model: createFakeModel(),
      ...overrides,
    }),
  );

  async function sendRequest(method: string, path: string, options: RequestOptions = {}) {
    const { body, token, headers, signal } = options;
    const response = await fetch(url + path, {
      method,
      signal,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  return {
    url,
    logLines,
    sendRequest,
    /** Creates an account and returns its session. */
    signUp: async (body = credentials) => (await sendRequest('POST', '/auth/signup', { body })).body,
    scanRoom: (token: string | undefined, fields: object = {}) =>
      sendRequest('POST', '/ai/room-scan', {
        token,
        body: { imageBase64: jpegBase64, timeBudgetMin: 10, ...fields },
      }),
  };
}
