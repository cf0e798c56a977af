import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Env, Hono } from 'hono';
import { StartupError, type Config } from './config.ts';

const TIMEOUT_CHECK_INTERVAL_MS = 1000;
/** Above the 60 s that load balancers commonly use, so that they never reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Refuses new connections, and gives the requests in flight SHUTDOWN_TIMEOUT_MS to finish. */
  close(): Promise<void>;
}

/** Returns the bound port, which the operating system chooses when PORT is 0. */
async function bindPort(server: Server, { HOST, PORT }: Config): Promise<number> {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on port ${PORT} (${String(error)}). Check HOST and PORT.`);
  }
  const address = server.address();
  return address && typeof address === 'object' ? address.port : PORT;
}

export async function startHttpServer(app: Hono<Env>, config: Config): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer(
    {
      // Node answers 408 and closes the connection when the headers and body take longer to arrive.
      requestTimeout: config.UPLOAD_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    (request, response) => void handleRequest(request, response),
  );
  // `server.close` ends only the keep-alive connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.on('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });

  return {
    port: await bindPort(server, config),
    async close() {
      const timeout = setTimeout(() => server.closeAllConnections(), config.SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timeout);
    },
  };
}
