import {wasRolledBack} from './database.js';

/**
 * Turns `run(items)`, which gives a result for each, into a function of one item.
 * An item goes at once if a lane is free, and otherwise with all that gathered
 * meanwhile, so there is no timer and batches grow with the load.
 */
export const createBatcher = ({run, lanes, capacity, weigh = () => 1}) => {
  const queue = [];
  let busyLanes = 0;

  const take = () => {
    let weight = 0;
    const overflow = queue.findIndex(
      ({item}) => (weight += weigh(item)) > capacity,
    );
    return queue.splice(0, overflow < 0 ? queue.length : Math.max(overflow, 1));
  };

  const settle = async batch => {
    try {
      const results = await run(batch.map(({item}) => item));
      batch.forEach(({resolve}, index) => resolve(results[index]));
    } catch (error) {
      if (batch.length === 1 || !wasRolledBack(error)) {
        batch.forEach(({reject}) => reject(error));
        return;
      }
      // Halving finds the bad item and lets the others through.
      await settle(batch.splice(0, Math.ceil(batch.length / 2)));
      await settle(batch);
    }
  };

  const drain = async () => {
    busyLanes += 1;
    while (queue.length > 0) {
      await settle(take());
    }
    busyLanes -= 1;
  };

  return item =>
    new Promise((resolve, reject) => {
      queue.push({item, resolve, reject});
      if (busyLanes < lanes) {
        drain();
      }
    });
};
