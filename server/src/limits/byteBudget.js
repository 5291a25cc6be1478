import {KIB, MIB} from '../units.js';

export const LARGE_MAIL_BYTES = 256 * KIB;

// Large mail may not take it all, so that a flood of it never shuts out codes.
const LARGE_SHARE = 0.75;

/** Bounds the mail bytes that are in memory at once. */
export const createByteBudget = ({BUFFER_MIB}) => {
  let total = 0;

  const open = () => {
    let held = 0;
    return {
      growTo: bytes => {
        const share = bytes > LARGE_MAIL_BYTES ? LARGE_SHARE : 1;
        const others = total - held;
        // What is alone always fits, or a large rendering could never be read.
        const fits = others === 0 || others + bytes <= BUFFER_MIB * MIB * share;
        if (fits) {
          total += bytes - held;
          held = bytes;
        }
        return fits;
      },
      release: () => {
        total -= held;
        held = 0;
      },
    };
  };

  return {open, total: () => total};
};
