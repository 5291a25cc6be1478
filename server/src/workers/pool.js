import {createBatcher} from '../batcher.js';
import {LARGE_MAIL_BYTES} from '../limits/byteBudget.js';
import {KIB} from '../units.js';
import {MAX_THREADS, openThreads} from './threads.js';
import {toBuffer} from './toBuffer.js';
import {summariseHeaders} from './unreadable.js';

// Small mails share a task, because posting one costs about as much as summarising it.
const createInspector = threads =>
  createBatcher({
    run: sources => threads.run('inspectMails', sources),
    concurrency: MAX_THREADS,
    maxSize: 32 * KIB,
    getSize: raw => raw.length,
    isRetryable: () => true,
  });

/** Parses mail off the event loop. */
export const openMailWorkers = context => {
  const {log, metrics} = context;
  const openPool = minThreads => {
    const threads = openThreads(context, minThreads);
    return {...threads, inspect: createInspector(threads)};
  };
  // Apart, so that no amount of large mail keeps an ordinary one from a thread.
  const ordinary = openPool(1);
  const large = openPool(0);
  const threadsFor = raw => (raw.length > LARGE_MAIL_BYTES ? large : ordinary);
  let closed = false;

  // A mail that defeats the parser would do so at every retry.
  const settleFor = (task, plainly) => err => {
    if (closed) {
      throw err;
    }
    metrics.failures.inc({task});
    log.error({err, task}, 'mail not parsed');
    return plainly();
  };

  return {
    inspect: raw =>
      threadsFor(raw)
        .inspect(raw)
        .catch(
          settleFor('summary', async () => ({
            summary: await summariseHeaders(raw),
          })),
        ),
    render: raw => {
      const {run, runUntimed} = threadsFor(raw);
      return run('renderMail', {raw}).catch(
        settleFor('rendering', () => runUntimed('renderSource', {raw})),
      );
    },
    extract: async (raw, part) => {
      const file = await threadsFor(raw).run('extractPart', {raw, part});
      return file && {...file, content: toBuffer(file.content)};
    },
    close: () => {
      closed = true;
      return Promise.all([ordinary.close(), large.close()]);
    },
  };
};
