import AsyncStorage from '@react-native-async-storage/async-storage';
import {showFailure} from '../stores/ToastStore';
import {failAs, failure} from './Failure';
import {createQueue} from './Timing';

const inOrder = createQueue();
const unsaved = new Set();
let latest = {};

const parseEntry = ([key, text]) => {
  try {
    return [[key, JSON.parse(text)]];
  } catch {
    // One damaged entry must not lock the user out of the others.
    return [];
  }
};

/** Each `[key, value]` whose key has the prefix, read in one batch. */
export const readEntries = async prefix => {
  latest = await AsyncStorage.getAllKeys()
    .then(all =>
      AsyncStorage.getMany(all.filter(key => key.startsWith(prefix))),
    )
    .catch(failAs('storage_read'));
  return Object.entries(latest).flatMap(parseEntry);
};

const write = async (key, text) => {
  try {
    await (text
      ? AsyncStorage.setItem(key, text)
      : AsyncStorage.removeItem(key));
    unsaved.delete(key);
  } catch (cause) {
    if (!unsaved.has(key)) {
      unsaved.add(key);
      showFailure(failure('storage_write', {cause}));
    }
  }
};

/** Writes only what changed or failed before; `undefined` removes the key. */
export const save = (key, value) => {
  const text = JSON.stringify(value);
  if (latest[key] !== text || unsaved.has(key)) {
    latest[key] = text;
    inOrder(() => write(key, text));
  }
};

export const whenSaved = () => inOrder(() => {});
