import {unlessLocked} from '../db/locks.js';
import {MINUTE} from '../units.js';
import {JOBS} from './jobs.js';

/** The last run is in the database, so restarts neither skip a job nor repeat it. */
const runIfDue = (context, {name, period, run}, signal) => {
  const {db, clock, log} = context;
  return unlessLocked(db, `job ${name}`, async () => {
    const now = clock.now();
    const last = await db.row('select ran_at from job_runs where name = $1', [
      name,
    ]);
    if (last && now - last.ran_at < period) {
      return;
    }
    await run(context, signal);
    if (!signal.aborted && period > 0) {
      await db.rows(
        `insert into job_runs (name, ran_at) values ($1, $2)
         on conflict (name) do update set ran_at = $2`,
        [name, now],
      );
      log.info({job: name, milliseconds: clock.now() - now}, 'job finished');
    }
  });
};

export const startJobs = context => {
  const stopping = new AbortController();
  const {signal} = stopping;
  const ticks = new Set();

  const runAll = async () => {
    for (const job of JOBS) {
      if (!signal.aborted) {
        await context.background.run(job.name, () =>
          runIfDue(context, job, signal),
        );
      }
    }
  };
  // Ticks may overlap: a later one passes a job that is still running.
  const tick = () => {
    const running = runAll().finally(() => ticks.delete(running));
    ticks.add(running);
  };

  const timer = setInterval(tick, MINUTE);
  tick();

  return {
    /** Runs whatever is due now, without waiting for the next tick. */
    runDue: async () => {
      timer.refresh();
      await Promise.all(ticks);
      tick();
      await Promise.all(ticks);
    },
    close: () => {
      clearInterval(timer);
      stopping.abort();
    },
  };
};
