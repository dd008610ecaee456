import type { Server, ServerResponse } from 'node:http';

function closeConnectionAfter(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader('Connection', 'close');
}

/**
 * Returns the function that makes each connection close after its next response. `server.close()`
 * closes only idle connections, so a proxy that keeps reusing one would prevent shutdown.
 */
export function trackKeepAlive(server: Server): () => void {
  const openResponses = new Set<ServerResponse>();
  server.prependListener('request', (_request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
  });

  return () => {
    openResponses.forEach(closeConnectionAfter);
    server.prependListener('request', (_request, response) => {
      closeConnectionAfter(response);
    });
  };
}
