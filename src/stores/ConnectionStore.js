import {create} from 'zustand';

export const useConnection = create(() => ({
  // Null, `offline`, or `unavailable` when the fault is the server's.
  trouble: null,
  foreground: false,
  // Rises each time the link comes back, to cut a back-off short.
  relinks: 0,
}));

export const useTrouble = () => useConnection(state => state.trouble);

export const setTrouble = trouble => useConnection.setState({trouble});

export const useForeground = () => useConnection(state => state.foreground);

export const inForeground = () => useConnection.getState().foreground;

const onMove = toForeground => listener =>
  useConnection.subscribe(({foreground}, before) => {
    if (foreground === toForeground && foreground !== before.foreground) {
      listener();
    }
  });

export const onLeave = onMove(false);
export const onReturn = onMove(true);

export const whenInForeground = async () => {
  if (!inForeground()) {
    let stop;
    await new Promise(resolve => (stop = onReturn(resolve)));
    stop();
  }
};
