import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {createClient} from '../../src/db/connect.js';

/** A loopback listener that goes, with its connections, when test `t` ends. */
export const listen = async (t, onConnection) => {
  const sockets = new Set();
  const server = createServer(socket => {
    sockets.add(socket.on('error', () => {}));
    socket.once('close', () => sockets.delete(socket));
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropAll = () => sockets.forEach(socket => socket.destroy());
  t.after(() => {
    server.close();
    dropAll();
  });
  return {port: server.address().port, dropAll};
};

/** A way to a database that can be cut and restored. */
export const proxyDatabase = async (t, databaseUrl) => {
  const {host, port} = createClient(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port, noDelay: true};
  let isCut = false;
  const proxy = await listen(t, socket =>
    isCut
      ? socket.destroy()
      : pipeline(socket.setNoDelay(), connect(target), socket, () => {}),
  );

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return {
    url: url.href,
    cut: () => {
      isCut = true;
      proxy.dropAll();
    },
    restore: () => {
      isCut = false;
    },
  };
};
