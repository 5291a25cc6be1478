import {notFound} from '../../server/src/http/errors.js';
import {isLoopback} from '../../server/src/limits/clients.js';

const LOCAL_ORIGIN = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;

/** Any site that is open in the developer's browser can send a call from loopback. */
export const fromNoForeignPage = async ({headers: {origin}}) => {
  if (origin && !LOCAL_ORIGIN.test(origin)) {
    throw notFound();
  }
};

export const fromThisMachine = async ({socket}) => {
  if (!isLoopback(socket.remoteAddress)) {
    throw notFound();
  }
};
