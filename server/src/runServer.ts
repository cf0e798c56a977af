import type { Env, Hono } from 'hono';
import { scheduleCleanup } from './cleanup.ts';
import type { Dependencies } from './dependencies.ts';
import { startHttpServer } from './httpServer.ts';

/** The listeners stay registered: under npm, Ctrl-C delivers SIGINT twice. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Serves `app` until SIGINT or SIGTERM, then finishes the requests in flight and closes the pool. */
export async function runServer(app: Hono<Env>, dependencies: Dependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app, config);
  const cancelCleanup = scheduleCleanup(dependencies);
  logger.info({ port: server.port }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server shutting down');
  cancelCleanup();
  await server.close();
  await database.$client.end();
}
