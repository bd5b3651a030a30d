import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export async function listenOnFreePort(listener?: RequestListener) {
  const server = createServer(listener).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function findFreePort(): Promise<number> {
  const { port, close } = await listenOnFreePort();
  await close();
  return port;
}
