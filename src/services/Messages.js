import {ErrorCode} from '@dewpost/rules';
import {callAs} from './Calls';
import {failure} from './Failure';
import {host} from './Host';
import {credentialHeader} from './Http';
import {invalidate, keys} from './Queries';

// A message can be megabytes of inlined images.
const OPEN_TIMEOUT_MS = 60_000;

export const messageUrl = messageId => `/v1/messages/${messageId}`;

export const fetchMessage = (address, messageId, signal) =>
  callAs(address, {
    url: messageUrl(messageId),
    expects: 'attachments',
    timeout: OPEN_TIMEOUT_MS,
    signal,
  });

export const markRead = async (address, messageId) => {
  await callAs(address, {
    method: 'patch',
    url: messageUrl(messageId),
    data: {read: true},
  });
  invalidate(keys.inbox(address.address_id));
};

export const attachmentFile = (messageId, {id, filename, content_type}) => ({
  path: `${messageUrl(messageId)}/attachments/${id}`,
  filename,
  contentType: content_type,
});

export const sourceFile = messageId => ({
  path: `${messageUrl(messageId)}/source`,
  filename: `message-${messageId.slice(-8)}.eml`,
  contentType: 'message/rfc822',
});

/** Resolves false if the user cancelled. */
export const saveFile = (address, {path, ...file}, onProgress) =>
  host.files
    .save({
      ...file,
      url: host.serverUrl + path,
      headers: credentialHeader(address),
      onProgress,
    })
    .catch(cause => {
      throw cause.status === 404
        ? failure(ErrorCode.NOT_FOUND, {reason: 'message'})
        : failure('save_failed', {cause});
    });
