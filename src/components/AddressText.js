import {memo} from 'react';
import {View} from 'react-native';
import {splitEmail} from '@dewpost/rules';
import {SIZE, SPACE} from '../Tokens';
import Txt from './Txt';
import {useRoom} from './useRoom';

// JetBrains Mono's advance, with a little to spare for rounding.
const GLYPH_WIDTH = 0.62;
const SMALLEST = 13;
const MARGINS = 2 * (SPACE.lg + SPACE.xl + SIZE.hairline);

/** The address on two lines, each as large as fits on one. */
const AddressText = ({email}) => {
  const {column, textScale} = useRoom();
  const {localPart} = splitEmail(email);
  const rest = email.slice(localPart.length);
  const fit = (length, largest) => {
    const fitting = (column - MARGINS) / (length * GLYPH_WIDTH * textScale);
    const size = Math.max(SMALLEST, Math.min(largest, fitting));
    const fontSize = Math.floor(size * textScale);
    return {
      allowFontScaling: false,
      style: {fontSize, lineHeight: Math.round(fontSize * 1.3)},
    };
  };
  return (
    <View accessible testID="address">
      <Txt font="monoBold" {...fit(localPart.length, 30)}>
        {localPart}
      </Txt>
      <Txt
        font="mono"
        tone="accent"
        {...fit(Math.max(rest.length, localPart.length), 18)}>
        {rest}
      </Txt>
    </View>
  );
};

export default memo(AddressText);
