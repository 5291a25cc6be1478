import {AppState} from 'react-native';
import {create} from 'zustand';

export const isForeground = appState => appState !== 'background';

export const useConnection = create(() => ({
  // Null, `offline`, or `unavailable` when the fault is the server's.
  trouble: null,
  foreground: isForeground(AppState.currentState),
  // Rises each time the link comes back, to cut a back-off short.
  relinks: 0,
}));

export const useTrouble = () => useConnection(state => state.trouble);

export const useForeground = () => useConnection(state => state.foreground);

export const setTrouble = trouble => useConnection.setState({trouble});
