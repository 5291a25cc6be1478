import {MAX_FILENAME_BYTES} from './limits.js';
import {oneLine} from './text.js';

const RESERVED = /[<>:"|?*]/g;
const WITHOUT_OUTER_DOTS = /[^. ](?:.*[^. ])?/;
const EXTENSION = /\.[a-z\d]{1,10}$/i;

const shortened = name => {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  const room = new Uint8Array(MAX_FILENAME_BYTES - extension.length);
  const {read} = new TextEncoder().encodeInto(name, room);
  return WITHOUT_OUTER_DOTS.exec(name.slice(0, read))[0] + extension;
};

/** A name that any phone can store and that shows its real ending, or ''. */
export const safeFilename = given => {
  const folder = Math.max(given.lastIndexOf('/'), given.lastIndexOf('\\'));
  const base = oneLine(given.slice(folder + 1)).replace(RESERVED, '_');
  const name = WITHOUT_OUTER_DOTS.exec(base)?.[0] ?? '';
  return Buffer.byteLength(name) > MAX_FILENAME_BYTES ? shortened(name) : name;
};
