import {AppState} from 'react-native';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {
  isForeground,
  setTrouble,
  useConnection,
} from '../stores/ConnectionStore';
import {host} from './Host';

const setAppState = appState =>
  useConnection.setState({foreground: isForeground(appState)});

const setLinked = linked => {
  const {trouble, relinks} = useConnection.getState();
  if (!linked) {
    setTrouble('offline');
  } else if (trouble) {
    // A link is not yet a connection: the call that this prompts will tell.
    useConnection.setState({relinks: relinks + 1});
  }
};

/** Feeds the app's and the link's state to the store, and on to the queries. */
export const followConnection = () => {
  focusManager.setEventListener(setFocused =>
    useConnection.subscribe(({foreground}) => setFocused(foreground)),
  );
  onlineManager.setEventListener(setOnline =>
    useConnection.subscribe(({trouble}) => setOnline(trouble !== 'offline')),
  );
  setAppState(AppState.currentState);
  AppState.addEventListener('change', setAppState);
  host.network.onChange(setLinked);
};
