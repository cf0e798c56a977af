import { serve } from '@hono/node-server';
import type { Env, Hono } from 'hono';
import type { Dependencies } from './dependencies.ts';

/** Serves `app` until SIGINT or SIGTERM, then finishes the requests in flight and closes the pool. */
export function startServer(app: Hono<Env>, { config, database, logger }: Dependencies): void {
  const server = serve({ fetch: app.fetch, port: config.PORT }, ({ port }) => {
    logger.info({ port }, 'Server listening');
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (!server.listening) return;
      logger.info({ signal }, 'Server shutting down');
      server.close(() => void database.$client.end());
    });
  }
}
