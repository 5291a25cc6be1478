const KEY = 'hashtextextended($1, 0)';

export const LOCK_UNTIL_COMMIT = `select pg_advisory_xact_lock(${KEY})`;

export const lockUntilCommit = (tx, name) => tx.rows(LOCK_UNTIL_COMMIT, [name]);

/** Runs `work` unless some process is already running work of that name. */
export const unlessLocked = (db, name, work) =>
  db.session(async session => {
    const {won} = await session.row(
      `select pg_try_advisory_lock(${KEY}) as won`,
      [name],
    );
    if (won) {
      await work();
      // A failure closes the session instead, which unlocks as well.
      await session.rows(`select pg_advisory_unlock(${KEY})`, [name]);
    }
  });
