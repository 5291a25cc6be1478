import {RateLimiterMemory} from 'rate-limiter-flexible';
import {SECOND} from '../units.js';
import {rateLimited} from './errors.js';

/** A function that counts one use by a key, and rejects past `limit` in a `period`. */
export const createRate = (limit, period, what) => {
  const limiter = new RateLimiterMemory({
    points: limit,
    duration: period / SECOND,
  });
  return key =>
    limiter.consume(key).catch(({msBeforeNext}) => {
      throw rateLimited(`Too many ${what}`, {
        retryAfter: Math.ceil(msBeforeNext / SECOND),
      });
    });
};
