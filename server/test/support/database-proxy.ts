import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { databaseUrl } from './test-server.js';

/** Forwards TCP connections to this file's database, so a test can interrupt them. */
export async function startDatabaseProxy() {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  const server = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;

  const proxy = {
    poolOptions: {
      connectionString: undefined,
      host: '127.0.0.1',
      port: proxyPort,
      user,
      password,
      database,
    },
    /** Keeps the current connections open, but forwards none of their queries. */
    stallConnections: () => sockets.forEach(socket => socket.unpipe()),
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
    restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
  onTestFinished(proxy.stop);
  return proxy;
}
