import assert from 'node:assert/strict';
import {isDeepStrictEqual} from 'node:util';
import {until} from '../../server/__tests__/support/until.js';

/** Waits for `read` to give `expected`, and fails with the last difference. */
export const becomes = async (read, expected) => {
  let last = expected;
  try {
    await until(async () => {
      last = await read();
      return isDeepStrictEqual(last, expected);
    });
  } finally {
    assert.deepEqual(last, expected);
  }
};
