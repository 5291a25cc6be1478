import {useEffect, useReducer} from 'react';

const TICK_MS = 20_000;

/** The time, in a component that renders again as it passes. */
export const useNow = () => {
  const [, tick] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.now();
};
