import {NO_LINK, linkCookie, linkIn} from '../../preview/linkCookie.js';
import {phone} from '../phone/state.js';

const BROWSER_EVENTS = ['online', 'offline'];

const followSwitch = () => {
  const link = linkIn(document.cookie) ?? NO_LINK;
  if (!phone.connected.get()) {
    document.cookie = linkCookie(NO_LINK);
    navigator.sendBeacon(`/preview/links/${link}/cut`);
  } else if (link === NO_LINK) {
    document.cookie = linkCookie(crypto.randomUUID());
  }
};

followSwitch();
phone.connected.subscribe(followSwitch);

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
