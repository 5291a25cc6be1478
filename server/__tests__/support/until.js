import {setTimeout as sleep} from 'node:timers/promises';

const PATIENCE = 30_000;

/** The first truthy result of `probe`. */
export const until = async probe => {
  const deadline = Date.now() + PATIENCE;
  while (Date.now() < deadline) {
    const result = await probe();
    if (result) {
      return result;
    }
    await sleep(10);
  }
  throw new Error(`Never came true: ${probe}`);
};
