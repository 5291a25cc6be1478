import {useEffect, useState} from 'react';

const TICK_MS = 1600;

/** The copy icon, which turns into a tick once `onCopy` resolves true. */
export const useCopyIcon = onCopy => {
  const [ticked, setTicked] = useState(false);
  useEffect(() => {
    if (ticked) {
      const timer = setTimeout(() => setTicked(false), TICK_MS);
      return () => clearTimeout(timer);
    }
  }, [ticked]);
  return {
    icon: ticked ? 'check' : 'copy',
    onPress: async () => setTicked(await onCopy()),
  };
};
