import {STORE_ACCOUNT} from '../../standIns/storeAccount.js';
import {storedValue} from './storedValue.js';

const system = (name, initial) => storedValue({key: `phone.${name}`, initial});

/** All that the simulated phone knows outside the app. */
export const phone = {
  appOpen: system('appOpen', true),
  connected: system('connected', true),
  /** `allowed`, `unasked` (allowed once the app asks) or `refused`. */
  permission: system('permission', 'allowed'),
  hasPush: system('hasPush', true),
  pushToken: system('pushToken', null),
  checksInBackground: system('checksInBackground', false),
  tray: system('tray', []),
  tappedNotice: system('tappedNotice', null),
  purchaseOutcome: storedValue(STORE_ACCOUNT.purchaseOutcome),
  renews: storedValue(STORE_ACCOUNT.renews),
  pendingPlan: storedValue(STORE_ACCOUNT.pendingPlan),
  receipt: storedValue(STORE_ACCOUNT.receipt),
};

/** Leaves a new phone that is signed in to the same store account. */
export const erasePhone = () => {
  const account = Object.keys(STORE_ACCOUNT).map(name => [
    phone[name],
    phone[name].get(),
  ]);
  localStorage.clear();
  account.forEach(([stored, value]) => stored.set(value));
  window.dispatchEvent(new StorageEvent('storage'));
};
