import {SECOND} from '../units.js';

// Longer than a call waits for a database connection, so that each gets an answer.
const GRACE = 15 * SECOND;
const SWEEP_INTERVAL = 50;

/** A function that closes the app, and each connection as soon as it has no call. */
export const createCloser = app => {
  const {server} = app;
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  // Node sweeps only once, and spares a connection that was never used.
  const sweep = () => {
    server.closeIdleConnections();
    sockets.forEach(socket => socket.bytesRead === 0 && socket.destroy());
  };

  return async () => {
    const sweeping = setInterval(sweep, SWEEP_INTERVAL);
    const cutOff = setTimeout(
      () => sockets.forEach(socket => socket.destroy()),
      GRACE,
    );
    await app.close();
    clearInterval(sweeping);
    clearTimeout(cutOff);
  };
};
