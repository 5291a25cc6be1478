import contentDisposition from 'content-disposition';
import {unavailable} from '../http/errors.js';
import {hasHungUp, whenOver} from '../http/lifetime.js';
import {createByteBudget} from '../limits/byteBudget.js';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** A function that counts `bytes` as buffered until a reply has left. */
export const createReplyBudget = ({settings, metrics}) => {
  const budget = createByteBudget(settings);
  metrics.gauge('http_buffered_bytes', 'Mail on its way out', budget.total);
  return (reply, bytes) => {
    const share = budget.open();
    if (hasHungUp(reply) || !share.growTo(bytes)) {
      throw unavailable('Too much mail is being read at once', {retryAfter: 5});
    }
    whenOver(reply, share.release);
  };
};

/** A sender's file must never run as a page of ours. */
export const sendDownload = (reply, {filename, contentType, content}) =>
  reply
    .type(contentType)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .header(
      'content-disposition',
      contentDisposition(filename, {
        fallback: filename.replace(/[^ -~]/g, '_'),
      }),
    )
    .send(content);
