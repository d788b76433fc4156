import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { Server } from 'node:net';

// Longer than the 60 s after which common load balancers close an idle connection; otherwise they
// can reuse a connection that this server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ListenOptions {
  /** Defaults to all interfaces. */
  host?: string;
  /** 0 selects an ephemeral port. */
  port: number;
}

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves once the requests in progress have finished. */
  close: () => Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  options: ListenOptions,
): Promise<HttpServer> {
  const openResponses = new Set<ServerResponse>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    if (!server.listening) {
      response.setHeader('Connection', 'close');
    }
    listener(request, response);
  });
  return {
    port: await listenOnPort(server, options),
    async close() {
      const closed = once(server.close(), 'close');
      for (const response of openResponses) {
        await once(response, 'close');
      }
      // server.close() alone waits for clients to end their keep-alive and unused connections.
      server.closeAllConnections();
      await closed;
    },
  };
}

/** Returns the port that `server` is bound to. */
export async function listenOnPort(server: Server, { host, port }: ListenOptions): Promise<number> {
  await once(server.listen({ host, port }), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('expected the server to listen on a TCP port');
  }
  return address.port;
}
