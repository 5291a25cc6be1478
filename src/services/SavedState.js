import AsyncStorage from '@react-native-async-storage/async-storage';
import {useAddresses} from '../stores/AddressStore';
import {useDraft} from '../stores/DraftStore';
import {useEntitlement} from '../stores/EntitlementStore';
import {useNotices} from '../stores/NoticeStore';
import {useSettings} from '../stores/SettingsStore';
import {showFailure} from '../stores/ToastStore';
import {failAs} from './Failure';
import {queryClient, SAVED_KINDS} from './Queries';
import {createQueue} from './Timing';

const QUERY_PREFIX = 'dewpost.cache.';

const STORES = {
  'dewpost.settings': {store: useSettings},
  'dewpost.entitlement': {store: useEntitlement},
  'dewpost.draft': {store: useDraft},
  'dewpost.activeAddress': {store: useAddresses, fields: ['activeId']},
  'dewpost.notices': {store: useNotices, fields: ['asked', 'registeredToken']},
};

const inOrder = createQueue();
let onDisk = {};

/** Writes only what changed; `undefined` removes the key. */
const save = (key, text) => {
  if (onDisk[key] === text) {
    return;
  }
  onDisk[key] = text;
  inOrder(() =>
    text === undefined
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, text),
  )
    .catch(failAs('storage_write'))
    .catch(showFailure);
};

const restore = (key, text) => {
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    // One damaged entry must not lock the user out of the others.
    return;
  }
  if (key.startsWith(QUERY_PREFIX)) {
    const queryKey = key.slice(QUERY_PREFIX.length).split('.');
    queryClient.setQueryData(queryKey, value, {updatedAt: 0});
  } else {
    STORES[key]?.store.setState(value);
  }
};

const saveQuery = ({type, action, query: {queryKey, state}}) => {
  if (!SAVED_KINDS.includes(queryKey[0])) {
    return;
  }
  const key = QUERY_PREFIX + queryKey.join('.');
  if (type === 'removed') {
    save(key, undefined);
  } else if (action?.type === 'success') {
    save(key, JSON.stringify(state.data));
  }
};

/** Reads all that is not secret in one batch, then saves each change. */
export const restoreSavedState = async () => {
  onDisk = await AsyncStorage.getAllKeys()
    .then(stored => AsyncStorage.getMany(stored))
    .catch(failAs('storage_read'));
  Object.entries(onDisk).forEach(([key, text]) => restore(key, text));
  Object.entries(STORES).forEach(([key, {store, fields}]) =>
    store.subscribe(state => save(key, JSON.stringify(state, fields))),
  );
  queryClient.getQueryCache().subscribe(saveQuery);
};

export const whenSaved = () => inOrder(() => {});
