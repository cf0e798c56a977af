import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connectDatabase, runInTransaction } from '../src/db/connection.ts';
import { createLogger } from '../src/logger.ts';
import { createBlockingModel } from './support/blockingModel.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { databaseUrl, startTestServer } from './support/testServer.ts';

const QUERY_TIMEOUT_MS = 2000;

async function connectThroughProxy(queryTimeoutMs?: number) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = await connectDatabase(proxy.url, createLogger('silent'), queryTimeoutMs);
  onTestFinished(() => database.$client.end());
  return { proxy, database };
}

describe('database outage', () => {
  it('gives 503, not invalid_session, for a valid token', async () => {
    const { proxy, database } = await connectThroughProxy();
    const server = await startTestServer({ database });
    const { token } = await server.signUp();

    proxy.startOutage();

    expect(await server.getAccount(token)).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  });

  it('leaves sessions usable when it ends', async () => {
    const { proxy, database } = await connectThroughProxy();
    const server = await startTestServer({ database });
    const { token } = await server.signUp();
    proxy.startOutage();
    await server.getAccount(token);

    proxy.endOutage();

    expect((await server.getAccount(token)).status).toBe(200);
  });

  it('does not discard the answer of a model call in flight', async () => {
    const { proxy, database } = await connectThroughProxy();
    const { model, waitForCalls, unblockCalls } = createBlockingModel();
    const server = await startTestServer({ database, model });
    const pendingScan = server.scanRoom((await server.signUp()).token);
    await waitForCalls(1);

    proxy.startOutage();
    unblockCalls();

    expect((await pendingScan).status).toBe(200);
  });
});

describe('connection pool', () => {
  it('replaces a connection that stops answering', async () => {
    const { proxy, database } = await connectThroughProxy(QUERY_TIMEOUT_MS);
    const server = await startTestServer({ database });

    proxy.stallConnections();

    expect((await server.sendRequest('GET', '/health')).status).toBe(503);
    expect((await server.sendRequest('GET', '/health')).status).toBe(200);
  });

  it('discards a connection that is terminated inside a transaction', async () => {
    const { database } = await connectThroughProxy();

    const result = runInTransaction(database, (transaction) =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(result).rejects.toThrow('Failed query');
    expect(database.$client.totalCount).toBe(0);
  });

  it('discards a connection whose BEGIN fails', async () => {
    const { proxy, database } = await connectThroughProxy(QUERY_TIMEOUT_MS);
    proxy.stallConnections();

    const result = runInTransaction(database, (transaction) => transaction.execute(sql`select 1`));

    await expect(result).rejects.toThrow('begin');
    expect(database.$client.totalCount).toBe(0);
  });
});
