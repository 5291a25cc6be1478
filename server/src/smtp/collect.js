import {finished} from 'node:stream/promises';
import {MAX_MAIL_BYTES} from '@dewpost/rules';
import {buffersFull, localFault, tooLarge} from './replies.js';

// A peer can send one byte per chunk, and each Buffer object costs about 100 bytes.
const MAX_UNMERGED_CHUNKS = 1024;

/**
 * Reads the DATA `stream` into a Buffer, counted against the budget `share`. Past a
 * limit the rest is read and discarded, since SMTP allows no reply before the end.
 */
export const collect = async (stream, share) => {
  let mergedChunks = [];
  let chunks = [];
  let byteCount = 0;
  let isDiscarding = false;

  stream.on('data', chunk => {
    byteCount += chunk.length;
    isDiscarding ||= byteCount > MAX_MAIL_BYTES || !share.growTo(byteCount);
    if (isDiscarding) {
      share.release();
      mergedChunks = [];
      chunks = [];
      return;
    }
    chunks.push(chunk);
    if (chunks.length === MAX_UNMERGED_CHUNKS) {
      mergedChunks.push(Buffer.concat(chunks));
      chunks = [];
    }
  });
  // The peer hung up, so nobody reads this reply and there is nothing to log.
  await finished(stream).catch(() => Promise.reject(localFault()));

  if (isDiscarding) {
    throw stream.sizeExceeded ? tooLarge() : buffersFull();
  }
  // `splice` empties the arrays, which the listener would keep alive until the reply.
  return Buffer.concat([...mergedChunks.splice(0), ...chunks.splice(0)]);
};
