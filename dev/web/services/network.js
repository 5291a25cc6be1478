import {CUT_COOKIE} from '../../preview/cutCookie.js';
import {phone} from '../phone/state.js';

const BROWSER_EVENTS = ['online', 'offline'];

const markCalls = () => {
  const expiry = phone.connected.get() ? '; max-age=0' : '';
  document.cookie = `${CUT_COOKIE}; path=/${expiry}`;
};

markCalls();
phone.connected.subscribe(() => {
  markCalls();
  if (!phone.connected.get()) {
    navigator.sendBeacon('/preview/drop-calls');
  }
});

export const network = {
  onChange: listener => {
    const report = () => listener(navigator.onLine && phone.connected.get());
    const first = setTimeout(report);
    const unsubscribe = phone.connected.subscribe(report);
    BROWSER_EVENTS.forEach(type => window.addEventListener(type, report));
    return () => {
      clearTimeout(first);
      unsubscribe();
      BROWSER_EVENTS.forEach(type => window.removeEventListener(type, report));
    };
  },
};
