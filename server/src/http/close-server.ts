import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Refuses new connections, and resolves once every request in progress has been answered. */
export async function closeServer(server: Server): Promise<void> {
  // `close` alone lets a keep-alive connection that is busy now carry further requests.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}
