import { once } from 'node:events';
import { connect } from 'node:net';

import supertest from 'supertest';
import { expect, it } from 'vitest';

import { startHttpServer } from '../../src/http/http-server.js';

it('ends a connection that has sent no request when it closes', async () => {
  const server = await startHttpServer((_request, response) => response.end(), {
    host: '127.0.0.1',
    port: 0,
  });
  const unusedSocket = connect(server.port, '127.0.0.1').resume();
  await once(unusedSocket, 'connect');
  // Connections are accepted in order, so after this response the server holds unusedSocket.
  await supertest(`http://127.0.0.1:${server.port}`).get('/');

  await Promise.all([server.close(), once(unusedSocket, 'close')]);

  expect(unusedSocket.readyState).toBe('closed');
});
