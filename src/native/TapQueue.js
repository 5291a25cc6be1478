/** Hands taps to their listeners, and holds those that come before any. */
export const createTapQueue = () => {
  const listeners = new Set();
  const waiting = [];

  const deliver = tap => {
    if (listeners.size === 0) {
      waiting.push(tap);
    }
    [...listeners].forEach(listener => listener(tap));
  };

  const subscribe = listener => {
    listeners.add(listener);
    waiting.splice(0).forEach(deliver);
    return () => {
      listeners.delete(listener);
    };
  };

  return {deliver, subscribe};
};
