/** Counts what each key holds at once, and lets none hold more than `limit`. */
export const createTally = limit => {
  const held = new Map();
  let total = 0;
  return {
    enter: key => {
      const count = held.get(key) ?? 0;
      if (count >= limit) {
        return false;
      }
      held.set(key, count + 1);
      total += 1;
      return true;
    },
    leave: key => {
      const count = held.get(key) - 1;
      total -= 1;
      if (count > 0) {
        held.set(key, count);
      } else {
        held.delete(key);
      }
    },
    total: () => total,
  };
};
