import {TYPING_PAUSE_MS} from '../Config';
import {useAddresses} from '../stores/AddressStore';
import {onLeave} from '../stores/ConnectionStore';
import {useDraft} from '../stores/DraftStore';
import {useEntitlement} from '../stores/EntitlementStore';
import {useNotices} from '../stores/NoticeStore';
import {useSettings} from '../stores/SettingsStore';
import {readEntries, save} from './PlainStorage';
import {queryClient, SAVED_KINDS} from './Queries';

const QUERY_PREFIX = 'dewpost.cache.';

const STORES = {
  'dewpost.settings': {store: useSettings},
  'dewpost.entitlement': {store: useEntitlement},
  'dewpost.draft': {store: useDraft, isTyped: ({feedback}) => feedback !== ''},
  'dewpost.activeAddress': {
    store: useAddresses,
    pick: ({activeId}) => ({activeId}),
  },
  'dewpost.notices': {
    store: useNotices,
    pick: ({asked, registeredToken}) => ({asked, registeredToken}),
  },
};

const restore = ([key, value]) => {
  if (key.startsWith(QUERY_PREFIX)) {
    const queryKey = key.slice(QUERY_PREFIX.length).split('.');
    queryClient.setQueryData(queryKey, value, {updatedAt: 0});
  } else {
    STORES[key]?.store.setState(value);
  }
};

const followStore = ([key, {store, pick = state => state, isTyped}]) => {
  let pause = null;
  const saveNow = () => {
    pause = null;
    save(key, pick(store.getState()));
  };
  store.subscribe(state => {
    clearTimeout(pause);
    if (isTyped?.(state)) {
      pause = setTimeout(saveNow, TYPING_PAUSE_MS);
    } else {
      saveNow();
    }
  });
  // Timers stop in the background, and the app may never come back.
  onLeave(() => pause && saveNow());
};

const saveQuery = ({type, action, query: {queryKey, state}}) => {
  if (!SAVED_KINDS.includes(queryKey[0])) {
    return;
  }
  const key = QUERY_PREFIX + queryKey.join('.');
  if (type === 'removed') {
    save(key, undefined);
  } else if (action?.type === 'success') {
    save(key, state.data);
  }
};

/** Reads all that is not secret, then saves each change. */
export const restoreSavedState = async () => {
  (await readEntries('dewpost.')).forEach(restore);
  Object.entries(STORES).forEach(followStore);
  queryClient.getQueryCache().subscribe(saveQuery);
};
