import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAge} from '../Format';
import Txt from './Txt';
import {useNow} from './useNow';

/** Apart from its row, so that passing time renders only this. */
const Age = ({at}) => {
  const {i18n} = useTranslation();
  return (
    <Txt
      size="caption"
      tone="muted"
      maxFontSizeMultiplier={1.3}
      accessibilityLanguage={i18n.language}>
      {formatAge(at, useNow())}
    </Txt>
  );
};

export default memo(Age);
