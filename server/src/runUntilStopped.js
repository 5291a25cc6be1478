import {StartupError} from './startupError.js';

/** Starts a service as this process's one job: a signal closes it, and a failure exits. */
export const runUntilStopped = async start => {
  const starting = start().catch(error => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
  const stop = async () => {
    await (await starting).close();
    // A publisher's module may hold sockets that would keep the process alive.
    process.exit(0);
  };
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop()));
  }
  return starting;
};
