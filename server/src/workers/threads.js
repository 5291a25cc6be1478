import {availableParallelism} from 'node:os';
import pLimit from 'p-limit';
import {Piscina} from 'piscina';
import {MINUTE, SECOND} from '../units.js';

// One core is left to the event loop, which cannot keep more than four threads busy.
const MAX_THREADS = Math.min(Math.max(availableParallelism() - 1, 2), 4);

class ParsingTimeout extends Error {}

/** A pool for the functions of tasks.js. A task past a limit is ended with its thread. */
export const openThreads = ({settings, log}, minThreads) => {
  const pool = new Piscina({
    filename: new URL('./threadEntry.cjs', import.meta.url).href,
    minThreads,
    maxThreads: MAX_THREADS,
    recordTiming: false,
    idleTimeout: MINUTE,
    resourceLimits: {
      maxOldGenerationSizeMb: settings.PARSE_MIB,
      // The default adds about 30 MB of resident memory per thread, and no throughput.
      maxYoungGenerationSizeMb: 8,
    },
  }).on('error', err => log.error({err}, 'mail worker failed'));
  // Tasks queue here and not in the pool, so that their time starts with their turn.
  const inTurn = pLimit(MAX_THREADS);

  const runTimed = async (name, task) => {
    const limit = new AbortController();
    const timer = setTimeout(
      () => limit.abort(new ParsingTimeout()),
      settings.PARSE_SECONDS * SECOND,
    );
    try {
      return await pool.run({name, task}, {signal: limit.signal});
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    run: (name, task) => inTurn(runTimed, name, task),
    runUntimed: (name, task) => inTurn(() => pool.run({name, task})),
    close: () => pool.destroy(),
  };
};
