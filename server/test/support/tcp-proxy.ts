import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

import { EPHEMERAL_LOOPBACK_ADDRESS } from '../../dev/loopback-server.js';
import { listenOnPort } from '../../src/http/http-server.js';

const DEFAULT_POSTGRES_PORT = 5432;

interface TcpProxy {
  /** The target's URL, with the proxy's host and port. */
  url: string;
  /** Resets the open connections and every new one. */
  startOutage: () => void;
  endOutage: () => void;
}

/** Starts a proxy to the test's database or SMTP inbox, for the current test only. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isOutage = false;

  const server = createServer(socket => {
    if (isOutage) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    const targetSocket = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });

  function startOutage() {
    isOutage = true;
    sockets.forEach(socket => socket.resetAndDestroy());
  }

  function endOutage() {
    isOutage = false;
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${await listenOnPort(server, EPHEMERAL_LOOPBACK_ADDRESS)}`;
  onTestFinished(async () => {
    sockets.forEach(socket => socket.destroy());
    await once(server.close(), 'close');
  });
  return { url: url.href, startOutage, endOutage };
}
