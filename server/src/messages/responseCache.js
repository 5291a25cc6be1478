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
  // Unlike `Buffer.from`, it never returns a slice that retains a shared pool.
  const encoder = new TextEncoder();

  return {
    getEntry: key => entries.get(key),
    /** Caches `json` for `revision`, and returns its bytes. */
    storeJson: (key, revision, json) => {
      const bytes = encoder.encode(json);
      entries.set(key, {revision, bytes});
      return bytes;
    },
  };
};
