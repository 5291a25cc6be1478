/** Work that no caller waits for. Its failure is logged and counted, never thrown. */
export const createBackground = ({log, metrics}) => {
  const running = new Set();
  return {
    run: (task, work) => {
      const done = work()
        .catch(err => {
          metrics.failures.inc({task});
          log.error({err, task}, 'background task failed');
        })
        .finally(() => running.delete(done));
      running.add(done);
      return done;
    },
    settled: () => Promise.all(running),
  };
};
