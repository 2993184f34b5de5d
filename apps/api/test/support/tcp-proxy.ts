import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import getPort from 'get-port';

/** Forwards to the PostgreSQL server of `databaseUrl`, so that a test can take it away. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const port = await getPort();
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  const proxy = {
    databaseUrl: proxyUrl.href,
    async start() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    /** Drops open connections and refuses new ones. */
    async stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
  await proxy.start();
  return proxy;
}
