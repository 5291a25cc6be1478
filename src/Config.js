import {version} from '../package.json';

export const APP_VERSION = version;

export const POLL_MS = 10_000;
export const POLL_IN_TROUBLE_MS = 30_000;
export const CALL_TIMEOUT_MS = 15_000;
// Below the 30 s at which many proxies cut a silent call.
export const WAIT_SECONDS = 25;
export const RETRY_MS = {first: 500, longest: 15_000};
export const DOMAIN_RECHECK_MS = 20_000;

export const TOAST_MS = {short: 2500, long: 6000};
export const TYPING_PAUSE_MS = 1000;
export const DOUBLE_TAP_TIMEOUT_MS = 300;
export const LATEST_MAIL_COUNT = 3;

export const SUBSCRIPTION_PAGES = {
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
};
