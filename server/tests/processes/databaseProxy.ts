import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to the database at `databaseUrl`, and can simulate its outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    const upstream = connect({
      host: hostname,
      port: port || DEFAULT_POSTGRES_PORT,
      noDelay: true,
    });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    /** Cuts every connection and refuses new ones. */
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    reopen: () => once(server.listen(Number(url.port), url.hostname), 'listening'),
  };
}
