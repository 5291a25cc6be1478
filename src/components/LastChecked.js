import {memo} from 'react';
import {formatAgo} from '../Format';
import Txt from './Txt';
import {useNow} from './useNow';

/** `phrase` makes the sentence from "2 minutes ago", or from null if never. */
const LastChecked = ({at, phrase}) => {
  const now = useNow();
  return (
    <Txt size="caption" tone="muted" centered maxFontSizeMultiplier={1.5}>
      {phrase(at ? formatAgo(at, now) : null)}
    </Txt>
  );
};

export default memo(LastChecked);
