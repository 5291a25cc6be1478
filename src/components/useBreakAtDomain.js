import {useRoom} from './useRoom';

const ANY_NAME = /(\S)@/g;
const LONG_NAME = /(\S{20})@/g;

/** Lets an address that may not fit wrap before its @, and not mid-word. */
export const useBreakAtDomain = text => {
  const {narrow} = useRoom();
  return text?.replace(narrow ? ANY_NAME : LONG_NAME, '$1\u200b@');
};
