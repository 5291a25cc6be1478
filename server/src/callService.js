import pTimeout from 'p-timeout';
import {SECOND} from './units.js';

/** Calls code that was handed in, which may throw, reject or never answer. */
export const callService = (seconds, call) =>
  pTimeout(Promise.resolve().then(call), {milliseconds: seconds * SECOND});
