import { describe, expect, it, onTestFinished } from 'vitest';
import { acquireLease } from '../src/ai/leases.ts';
import { consumeNonce } from '../src/auth/platform/nonces.ts';
import { deleteExpiredRows, scheduleCleanup } from '../src/cleanup.ts';
import { parseConfig } from '../src/config.ts';
import { connectDatabase } from '../src/db/connection.ts';
import {
  aiRequestLeases,
  passwordResetCodes,
  rateLimitCounters,
  sessions,
  usedNonces,
} from '../src/db/schema.ts';
import { createLogger } from '../src/logger.ts';
import { credentials } from './support/apiClient.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { selectAllRows } from './support/testDatabase.ts';
import { database, databaseUrl, startTestServer } from './support/testServer.ts';

async function insertRowIntoEveryTable() {
  const server = await startTestServer();
  const { user } = await server.signUp();
  await server.requestPasswordReset();
  await consumeNonce(database, { value: 'nonce', tokenExpiresAt: new Date(Date.now() + 60_000) });
  await acquireLease(database, { userId: user.id, slotCount: 1, lifetimeMs: 60_000 });
}

async function expireAllRows() {
  const pastTime = new Date(0);
  await database.update(sessions).set({ lastUsedAt: pastTime });
  await database.update(passwordResetCodes).set({ expiresAt: pastTime });
  await database.update(usedNonces).set({ expiresAt: pastTime });
  await database.update(rateLimitCounters).set({ expire: pastTime });
  await database.update(aiRequestLeases).set({ expiresAt: pastTime });
}

describe('deleteExpiredRows', () => {
  it('deletes expired sessions, codes, nonces, counters and leases, and keeps the user', async () => {
    await insertRowIntoEveryTable();
    await expireAllRows();

    await deleteExpiredRows(database);

    expect(await selectAllRows(database)).toMatchObject([{ email: credentials.email }]);
  });

  it('keeps unexpired rows', async () => {
    await insertRowIntoEveryTable();
    const expectedRows = await selectAllRows(database);

    await deleteExpiredRows(database);

    expect(await selectAllRows(database)).toEqual(expectedRows);
  });
});

describe('scheduleCleanup', () => {
  it('runs again after a failure', async () => {
    await insertRowIntoEveryTable();
    await expireAllRows();
    const logLines: string[] = [];
    const logger = createLogger('warn', { write: (line) => logLines.push(line) });
    const proxy = await startDatabaseProxy(databaseUrl);
    const config = parseConfig({ DATABASE_URL: proxy.url, CLEANUP_INTERVAL_MS: '100' });
    const proxiedDatabase = await connectDatabase(proxy.url, logger);
    proxy.startOutage();

    onTestFinished(scheduleCleanup({ config, database: proxiedDatabase, logger }));
    await expect.poll(() => logLines.join()).toContain('Cleanup of expired rows failed');
    proxy.endOutage();

    await expect.poll(() => database.$count(sessions)).toBe(0);
  });
});
