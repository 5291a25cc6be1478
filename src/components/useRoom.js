import {useWindowDimensions} from 'react-native';
import {MAX_TEXT_SCALE, SIZE} from '../Tokens';

const NARROW = 360;
const SHORT = 700;

/** The room for text, of which large text leaves as little as a small phone. */
export const useRoom = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_TEXT_SCALE);
  return {
    textScale,
    column: Math.min(width, SIZE.column),
    narrow: width / textScale < NARROW,
    short: height / textScale < SHORT,
  };
};
