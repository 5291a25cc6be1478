import {MIB} from '../units.js';

// Far above the 998 bytes of RFC 5322: real senders put a whole page on one line.
export const MAX_LINE_BYTES = 2 * MIB;

/** Leaps to the last line end within reach, so ordinary mail takes a few steps. */
export const hasOverlongLine = raw => {
  let start = 0;
  while (raw.length - start > MAX_LINE_BYTES) {
    const end = raw.subarray(start, start + MAX_LINE_BYTES).lastIndexOf('\n');
    if (end < 0) {
      return true;
    }
    start += end + 1;
  }
  return false;
};
