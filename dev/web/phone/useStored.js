import {useSyncExternalStore} from 'react';

export const useStored = ({subscribe, get}) =>
  useSyncExternalStore(subscribe, get);
