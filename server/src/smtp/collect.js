import {finished} from 'node:stream/promises';
import {MAX_MAIL_BYTES} from '@dewpost/rules';
import {KIB} from '../units.js';
import {buffersFull, localFault, tooLarge} from './replies.js';

const EMPTY = Buffer.alloc(0);

/**
 * The bytes of DATA. Past a limit the rest is read and dropped, since SMTP allows
 * no reply before the end. Chunks are copied, because a peer can make them so
 * small that keeping each would cost a hundred times the mail.
 */
export const collect = async (stream, share) => {
  let buffer = EMPTY;
  let length = 0;
  let dropping = false;

  const grow = needed => {
    const size = Math.min(
      Math.max(needed + KIB, 2 * buffer.length),
      MAX_MAIL_BYTES,
    );
    dropping = needed > size || !share.growTo(size);
    if (dropping) {
      share.release();
    }
    buffer = dropping ? EMPTY : Buffer.concat([buffer], size);
  };

  stream.on('data', chunk => {
    if (!dropping && length + chunk.length > buffer.length) {
      grow(length + chunk.length);
    }
    if (!dropping) {
      length += chunk.copy(buffer, length);
    }
  });
  // The peer hung up, so nobody reads this reply and there is nothing to log.
  await finished(stream).catch(() => Promise.reject(localFault()));

  if (dropping) {
    throw stream.sizeExceeded ? tooLarge() : buffersFull();
  }
  return buffer.subarray(0, length);
};
