import { once } from 'node:events';
import { createServer } from 'node:http';
import { addCleanup } from './cleanups';

/** Serves `handleRequest` on loopback until the test ends. Resolves to a `servicesUrl`. */
export async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
