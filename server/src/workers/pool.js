import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {KIB, MINUTE, SECOND} from '../units.js';
import {inspect} from './inspect.js';
import {toBuffer} from './toBuffer.js';

// Up to here a summary costs less than the trip to a worker.
const INLINE_BYTES = 8 * KIB;

/** Parses mail off the event loop. A task past its time is ended with its thread. */
export const openMailWorkers = ({PARSE_SECONDS}, log) => {
  const pool = new Piscina({
    filename: new URL('./tasks.js', import.meta.url).href,
    minThreads: 1,
    // At least two, so that one slow mail leaves a thread for the others.
    maxThreads: Math.min(Math.max(availableParallelism() - 1, 2), 4),
    idleTimeout: MINUTE,
    resourceLimits: {maxOldGenerationSizeMb: 512},
  });
  pool.on('error', err => log.error({err}, 'mail worker failed'));

  const run = async (name, task) => {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), PARSE_SECONDS * SECOND);
    try {
      return await pool.run(task, {name, signal: limit.signal});
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    inspect: raw =>
      raw.length <= INLINE_BYTES ? inspect(raw) : run('inspectMail', {raw}),
    render: raw => run('renderMail', {raw}),
    extract: async (raw, part) => {
      const file = await run('extractPart', {raw, part});
      return file && {...file, content: toBuffer(file.content)};
    },
    close: () => pool.destroy(),
  };
};
