import {StartupError} from './startupError.js';

/** Calls `listen` with the host and port of two settings, and names them if it fails. */
export const bind = async (settings, [hostName, portName], listen) => {
  const {[hostName]: host, [portName]: port} = settings;
  try {
    await listen({host, port});
  } catch (cause) {
    const notLocal = `${host} is not an address of this machine: set ${hostName} to one that is.`;
    const sentence = {
      EADDRINUSE: `Port ${port} is in use: stop the program that holds it, or set ${portName} to a free port.`,
      EACCES: `This user may not open port ${port}: grant CAP_NET_BIND_SERVICE, or set ${portName} to a port above 1023.`,
      EADDRNOTAVAIL: notLocal,
      ENOTFOUND: notLocal,
    }[cause.code];
    throw sentence ? new StartupError(sentence, {cause}) : cause;
  }
};
