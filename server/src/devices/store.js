import {deleteAddresses} from '../addresses/remove.js';
import {invalidRequest} from '../http/errors.js';
import {withDevice} from './lock.js';

const PLATFORMS = ['ios', 'android'];

const checkedPlatform = typed => {
  const platform = typed?.trim().toLowerCase();
  if (platform !== undefined && !PLATFORMS.includes(platform)) {
    throw invalidRequest(`The platform must be ${PLATFORMS.join(' or ')}`);
  }
  return platform;
};

export const insertDevice = (tx, clock, {platform, locale}) =>
  tx.row(
    `insert into devices (created_at, platform, locale) values ($1, $2, $3)
     returning id, is_premium`,
    [clock.now(), checkedPlatform(platform), locale],
  );

export const forgetPushToken = (db, token) =>
  db.rows('update devices set push_token = null where push_token = $1', [
    token,
  ]);

export const updateDevice = (context, caller, {push_token: token, locale}) =>
  withDevice(context, caller, async (tx, {id}) => {
    // A phone that starts afresh must not be told of its former addresses' mail.
    if (token) {
      await forgetPushToken(tx, token);
    }
    await tx.rows(
      `update devices set locale = coalesce($2, locale),
         push_token = case when $3 then $4 else push_token end
       where id = $1`,
      [id, locale, token !== undefined, token],
    );
  });

export const deleteDevice = (context, caller) =>
  withDevice(context, caller, async (tx, {id}) => {
    await deleteAddresses(tx, 'device_id', id);
    await tx.rows('delete from devices where id = $1', [id]);
  });
