import {useCallback, useEffect, useState} from 'react';
import {POLL_MS} from '../Config';
import {ensureAddress, loadSettings} from '../services/Startup';
import {
  inForeground,
  useConnection,
  useForeground,
} from '../stores/ConnectionStore';

/** Nothing is drawn before the theme and language are known. */
export const useSettingsRead = () => {
  const [read, setRead] = useState(false);
  useEffect(() => {
    // The launch screen meets the same failure, and shows it.
    Promise.allSettled([loadSettings()]).then(() => setRead(true));
  }, []);
  return read;
};

/** Loads or creates the first address, and keeps trying without a tap. */
export const useFirstAddress = () => {
  const foreground = useForeground();
  const relinks = useConnection(state => state.relinks);
  const [failure, setFailure] = useState(null);
  const [trying, setTrying] = useState(false);

  const retry = useCallback(async () => {
    setTrying(true);
    // A locked phone fails in the background, and the return tries again.
    await ensureAddress().catch(error => inForeground() && setFailure(error));
    setTrying(false);
  }, []);

  useEffect(() => {
    retry();
  }, [foreground, relinks, retry]);

  useEffect(() => {
    if (foreground && failure) {
      const timer = setTimeout(retry, POLL_MS);
      return () => clearTimeout(timer);
    }
  }, [foreground, failure, retry]);

  return {failure, trying, retry};
};
