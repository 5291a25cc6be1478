import {createBatcher} from '../batcher.js';
import {LARGE_MAIL_BYTES} from '../limits/byteBudget.js';
import {KIB} from '../units.js';
import {openThreads} from './threads.js';
import {toBuffer} from './toBuffer.js';
import {summariseHeaders} from './unreadable.js';

// Mails up to this size share a task, because posting one costs as much as parsing it.
const MAX_BATCHED_MAIL_BYTES = 8 * KIB;

/** Parses mail off the event loop. */
export const openMailWorkers = context => {
  const {log, metrics} = context;
  // Apart, so that no amount of large mail keeps an ordinary one from a thread.
  const ordinary = openThreads(context, 1);
  const large = openThreads(context, 0);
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

  const inspectInBatch = createBatcher({
    run: mails => ordinary.run('inspectMails', mails),
    concurrency: 2,
    maxSize: 12,
    isRetryable: () => true,
  });
  const inspectMail = raw =>
    raw.length <= MAX_BATCHED_MAIL_BYTES
      ? inspectInBatch({raw})
      : threadsFor(raw).run('inspectMail', {raw});

  return {
    inspect: raw =>
      inspectMail(raw).catch(
        settleFor('summary', async () => ({
          summary: await summariseHeaders(raw),
        })),
      ),
    render: async raw => {
      const {run, runUntimed} = threadsFor(raw);
      const {body, parts} = await run('renderMail', {raw}).catch(
        settleFor('rendering', () => runUntimed('renderSource', {raw})),
      );
      return {body: toBuffer(body), parts};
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
