import type { RequestListener } from 'node:http';

import { startHttpServer } from '../src/http/http-server.js';

export const EPHEMERAL_LOOPBACK_ADDRESS = { host: '127.0.0.1', port: 0 };

export async function startLoopbackServer(listener: RequestListener) {
  const { port, close } = await startHttpServer(listener, EPHEMERAL_LOOPBACK_ADDRESS);
  return { url: `http://${EPHEMERAL_LOOPBACK_ADDRESS.host}:${port}`, close };
}
