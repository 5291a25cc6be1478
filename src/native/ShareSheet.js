import {AppState, Platform} from 'react-native';
import Share from 'react-native-share';
import {createQueue} from '../services/Timing';

const inTurn = createQueue();

const fileUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const nextAppState = () =>
  new Promise(resolve => {
    const changes = AppState.addEventListener('change', () => {
      changes.remove();
      resolve();
    });
  });

const open = async (path, type) => {
  // Off screen, iOS shows no sheet and never answers.
  while (AppState.currentState !== 'active') {
    await nextAppState();
  }
  const {success} = await Share.open({
    url: fileUrl(path),
    type,
    failOnCancel: false,
  });
  return success;
};

/** Resolves false if the user cancelled. */
export const offerFile = (path, type) =>
  // On Android a second sheet takes over the answer of the first.
  Platform.OS === 'android' ? inTurn(() => open(path, type)) : open(path, type);
