import {AppState} from 'react-native';
import {focusManager} from '@tanstack/react-query';
import {POLL_MS} from '../Config';
import {setTrouble, useConnection} from '../stores/ConnectionStore';
import {host} from './Host';
import {queryClient} from './Queries';

const FAILED_QUERY_FILTER = {
  type: 'active',
  predicate: ({state}) => state.status === 'error',
};

let retriedAt = 0;
let retryTimer;

const setAppState = appState => {
  const foreground = appState !== 'background';
  useConnection.setState({foreground});
  focusManager.setFocused(foreground);
};

const setLinked = linked => {
  const {trouble, relinks} = useConnection.getState();
  if (!linked) {
    setTrouble('offline');
  } else if (trouble) {
    // A link is not yet a connection: the call that this prompts will tell.
    useConnection.setState({relinks: relinks + 1});
  }
};

// At most once per `POLL_MS`, or a query that always fails would retry in a loop.
const retryFailedQueries = () => {
  clearTimeout(retryTimer);
  const delayMs = retriedAt + POLL_MS - Date.now();
  if (delayMs > 0) {
    retryTimer = setTimeout(retryFailedQueries, delayMs);
  } else if (queryClient.getQueriesData(FAILED_QUERY_FILTER).length > 0) {
    retriedAt = Date.now();
    queryClient.refetchQueries(FAILED_QUERY_FILTER, {cancelRefetch: false});
  }
};

/** Feeds the app's and the link's state to the store, and on to the queries. */
export const followConnection = () => {
  useConnection.subscribe(
    (now, before) => before.trouble && !now.trouble && retryFailedQueries(),
  );
  setAppState(AppState.currentState);
  AppState.addEventListener('change', setAppState);
  host.network.onChange(setLinked);
};
