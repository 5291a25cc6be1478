import {LRUCache} from 'lru-cache';
import {KIB, MIB, MINUTE} from '../units.js';

// The key, the expiry timer and the Buffer object.
const ENTRY_OVERHEAD_BYTES = KIB;

/**
 * Encoded JSON responses, as `{revision, bytes}`. An entry is valid only while its inbox
 * is at `revision`, which every request reads from the database as it authenticates.
 */
export const createResponseCache = ({RESPONSE_CACHE_MIB}) => {
  const entries = new LRUCache({
    maxSize: RESPONSE_CACHE_MIB * MIB,
    maxEntrySize: MIB,
    sizeCalculation: ({bytes}) => bytes.length + ENTRY_OVERHEAD_BYTES,
    // Bounds how long deleted mail stays in memory.
    ttl: MINUTE,
    ttlAutopurge: true,
  });

  return {
    getEntry: key => entries.get(key),
    setEntry: (key, {revision, bytes}) => {
      // A slice of the shared Buffer pool is copied, or it would retain the whole pool.
      const isPooled = bytes.length < bytes.buffer.byteLength;
      entries.set(key, {
        revision,
        bytes: isPooled ? new Uint8Array(bytes) : bytes,
      });
    },
  };
};
