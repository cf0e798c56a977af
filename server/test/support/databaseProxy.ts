import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Starts a TCP proxy on loopback, which simulates an outage without affecting the database server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer((clientSocket) => {
    if (!isAvailable) return void clientSocket.destroy();
    clientSockets.add(clientSocket);
    const databaseSocket = connect(Number(target.port) || DEFAULT_POSTGRESQL_PORT, target.hostname);
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    clientSockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    startOutage();
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    /** Keeps the current connections open, but stops forwarding their queries. */
    stallConnections: () => clientSockets.forEach((socket) => socket.unpipe()),
  };
}
