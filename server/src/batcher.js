import {setImmediate} from 'node:timers/promises';

/**
 * Turns `run(items)`, which returns one result per item, into a function of one item.
 * A batch takes the queued items whose `getSize` totals at most `maxSize`. Items queue
 * while one runs; only a full batch starts beside it, up to `concurrency` in all.
 * A batch that fails with an error that `isRetryable` accepts is retried in halves.
 */
export const createBatcher = ({
  run,
  concurrency,
  maxSize,
  getSize = () => 1,
  isRetryable,
}) => {
  const queue = [];
  let runningCount = 0;

  const findOverflowIndex = () => {
    let size = 0;
    return queue.findIndex(({item}) => (size += getSize(item)) > maxSize);
  };

  const takeBatch = () => {
    const overflowIndex = findOverflowIndex();
    return queue.splice(
      0,
      overflowIndex < 0 ? queue.length : Math.max(overflowIndex, 1),
    );
  };

  const runBatch = async batch => {
    try {
      const results = await run(batch.map(({item}) => item));
      batch.forEach(({resolve}, index) => resolve(results[index]));
    } catch (error) {
      if (batch.length === 1 || !isRetryable(error)) {
        batch.forEach(({reject}) => reject(error));
        return;
      }
      // Bisection isolates the failing item, so that the others succeed.
      await runBatch(batch.splice(0, Math.ceil(batch.length / 2)));
      await runBatch(batch);
    }
  };

  const drainQueue = async () => {
    runningCount += 1;
    // Collects the items of every socket that is readable in this event loop iteration.
    await setImmediate();
    while (queue.length > 0) {
      await runBatch(takeBatch());
    }
    runningCount -= 1;
  };

  return item =>
    new Promise((resolve, reject) => {
      queue.push({item, resolve, reject});
      if (
        runningCount === 0 ||
        (runningCount < concurrency && findOverflowIndex() >= 0)
      ) {
        drainQueue();
      }
    });
};
