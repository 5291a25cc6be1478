import {createHash, createHmac, randomBytes} from 'node:crypto';

export const sha256 = text => createHash('sha256').update(text).digest();

export const randomKey = () => randomBytes(32);

/** The server keeps only the salt and the caller only the key, so a replay needs both. */
export const deriveSecret = (key, salt) =>
  createHmac('sha256', salt).update(key).digest('base64url');
