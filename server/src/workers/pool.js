import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {LARGE_MAIL_BYTES} from '../limits/byteBudget.js';
import {KIB, MINUTE, SECOND} from '../units.js';
import {inspect} from './inspect.js';
import {toBuffer} from './toBuffer.js';

// Up to here a summary is too short to be worth the trip to a worker.
const INLINE_BYTES = 8 * KIB;

/** Parses mail off the event loop. A task past its time is ended with its thread. */
export const openMailWorkers = ({PARSE_SECONDS}, log) => {
  const openPool = minThreads =>
    new Piscina({
      filename: new URL('./tasks.js', import.meta.url).href,
      minThreads,
      maxThreads: availableParallelism() > 4 ? 4 : 2,
      idleTimeout: MINUTE,
      resourceLimits: {maxOldGenerationSizeMb: 512},
    }).on('error', err => log.error({err}, 'mail worker failed'));
  // Apart, so that no amount of large mail keeps an ordinary one from a thread.
  const ordinary = openPool(1);
  const large = openPool(0);

  const run = async (name, task) => {
    const pool = task.raw.length > LARGE_MAIL_BYTES ? large : ordinary;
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
    close: () => Promise.all([ordinary.destroy(), large.destroy()]),
  };
};
