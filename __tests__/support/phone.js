import {randomBytes} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {Text, View} from 'react-native';
import {createTapQueue} from '../../src/native/TapQueue';
import {issueReceipt, serverUrl} from './server';
import {createSecrets, createStorage} from './storage';

/** What outlasts a run of the app. Each test starts with a new one. */
export const phone = {};

const listenTo = event => listener => {
  phone.events.on(event, listener);
  return () => phone.events.off(event, listener);
};

const resolving = (job = () => {}) => jest.fn(async (...args) => job(...args));

const createNotices = () => ({
  permission: resolving(() => phone.allowsNotices),
  request: resolving(() => (phone.allowsNotices = phone.grantsNotices)),
  openSettings: resolving(),
  show: resolving(notice => phone.tray.push(notice)),
  clear: resolving(() => phone.tray.splice(0)),
  onOpen: listener => phone.noticeTaps.subscribe(listener),
});

const createBilling = () => {
  const held = () => phone.receipt && {receipt: phone.receipt};
  return {
    getPlans: resolving(() => [
      {id: 'week', price: '€1.49'},
      {id: 'month', price: '€3.99'},
    ]),
    purchase: resolving(() => ({status: 'cancelled'})),
    restore: resolving(held),
    currentEntitlement: resolving(held),
  };
};

/** Has the store accept the next purchase. */
export const acceptPurchase = async purchase => {
  const receipt = await issueReceipt(purchase);
  phone.services.billing.purchase.mockImplementationOnce(async () => {
    phone.receipt = receipt;
    return {status: 'purchased', receipt};
  });
};

export const addPushChannel = token => {
  phone.services.pushChannel = {
    register: resolving(() => phone.events.emit('token', token)),
    onToken: listenTo('token'),
    onOpen: phone.pushTaps.subscribe,
  };
};

export const resetPhone = () => {
  const [keychain, disk] = [new Map(), new Map()];
  Object.assign(phone, {
    keychain,
    disk,
    storage: createStorage(disk),
    events: new EventEmitter(),
    clipboard: null,
    languages: ['en-US'],
    allowsNotices: false,
    grantsNotices: true,
    tray: [],
    noticeTaps: createTapQueue(),
    pushTaps: createTapQueue(),
    receipt: null,
    services: {
      serverUrl,
      randomBytes,
      secrets: createSecrets(keychain),
      clipboard: {copy: resolving(text => (phone.clipboard = text))},
      files: {save: resolving(() => true)},
      network: {onChange: listenTo('link')},
      languages: () => phone.languages,
      notices: createNotices(),
      backgroundCheck: {
        define: resolving(task => (phone.backgroundTask = task)),
        start: resolving(),
        stop: resolving(),
      },
      billing: createBilling(),
      MailView: ({label, ...props}) => <View aria-label={label} {...props} />,
      Skeleton: ({children}) => children,
      AdSlot: jest.fn(() => <Text>Advertisement</Text>),
    },
  });
};

/** The addresses in secure storage, oldest first. */
export const storedAddresses = () =>
  [...phone.keychain]
    .filter(([slot]) => slot.startsWith('address.'))
    .map(([, text]) => JSON.parse(text))
    .sort((a, b) => a.created_at.localeCompare(b.created_at));

export const storedEmails = () => storedAddresses().map(({email}) => email);

export const diskText = () => [...phone.disk].join('\n');
