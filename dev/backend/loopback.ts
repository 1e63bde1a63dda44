import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo, Server} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the `host:port` of the free port on which `server` now listens. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

export async function startHttpServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  return {
    url: `http://${await listenOnLoopback(server)}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
