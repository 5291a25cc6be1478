/** Resolves after the time, or as soon as the signal aborts. */
export const pause = (ms, signal) =>
  new Promise(resolve => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, signal.aborted ? 0 : ms);
    signal.addEventListener('abort', end);
  });

/** Makes a function that runs the jobs given to it one after another. */
export const createQueue = () => {
  let last = Promise.resolve();
  return job => {
    const result = last.then(() => job());
    last = result.catch(() => {});
    return result;
  };
};

/** Makes a function whose calls join the run that is under way, if there is one. */
export const shareRun = job => {
  let run = null;
  return () => (run ??= job().finally(() => (run = null)));
};
