import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { fakeIdentityVerifier } from '../../dev/fakeIdentityVerifier.ts';
import { createFakeModel } from '../../dev/fakeModel/createFakeModel.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig, type Environment } from '../../src/config.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { startHttpServer } from '../../src/httpServer.ts';
import { createLogger } from '../../src/logger.ts';
import type { MailMessage } from '../../src/mail/mailer.ts';
import { createApiClient } from './apiClient.ts';
import { createTestDatabase, truncateTables } from './testDatabase.ts';

// Each test file that imports this module gets its own database, emptied before each test.
const testDatabase = await createTestDatabase();
export const { database, url: databaseUrl } = testDatabase;
beforeEach(() => truncateTables(database));
afterAll(testDatabase.dropDatabase);

/** Starts the real app on loopback until the current test ends, with fakes for all but the database. */
export async function startTestServer({
  environment,
  ...overrides
}: Partial<Dependencies> & { environment?: Environment } = {}) {
  const logLines: string[] = [];
  const sentMessages: MailMessage[] = [];
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    SHUTDOWN_TIMEOUT_MS: '1',
    ...environment,
  });
  const app = createApp({
    config,
    database,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    model: createFakeModel(),
    identityVerifier: fakeIdentityVerifier,
    mailer: { sendMessage: async (message) => void sentMessages.push(message) },
    ...overrides,
  });
  const { port, close } = await startHttpServer(app, config);
  onTestFinished(close);

  return { ...createApiClient(`http://127.0.0.1:${port}`), logLines, sentMessages, close };
}
