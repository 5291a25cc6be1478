import {deriveSecret, randomKey, sha256} from './secrets.js';

const present = ({id, local_part, domain}, secret) => ({
  address_id: id,
  secret,
  email: `${local_part}@${domain}`,
});

/**
 * Gives the address that `insert(hashes)` makes, with its secret. The same `key`
 * in the same `scope` gives the same answer until that address is first used.
 */
export const issueOnce = async ({db}, {key, scope}, insert) => {
  const salt = randomKey();
  const secret = deriveSecret(key ?? randomKey(), salt);
  const issue = async replay =>
    present(await insert({secretHash: sha256(secret), ...replay}), secret);
  if (!key) {
    return issue();
  }

  const replayHash = sha256(JSON.stringify([key, scope]));
  const replay = async () => {
    const made = await db.row(
      'select id, local_part, domain, replay_salt from addresses where replay_hash = $1',
      [replayHash],
    );
    return made && present(made, deriveSecret(key, made.replay_salt));
  };
  // Whatever refused this call may be the work of its own twin, a moment ahead.
  const replayOrThrow = async error =>
    (await replay()) ?? Promise.reject(error);

  return (
    (await replay()) ??
    issue({replayHash, replaySalt: salt}).catch(replayOrThrow)
  );
};
