import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {splitEmail} from '@dewpost/rules';
import {SIZE, SPACE} from '../Tokens';
import Txt from './Txt';

// JetBrains Mono's advance, with a little to spare for rounding.
const GLYPH_WIDTH = 0.62;
const SMALLEST = 15;
const MARGINS = 2 * (SPACE.lg + SPACE.xl + SIZE.hairline);

/** The address on two lines, each as large as fits on one. */
const AddressText = ({email}) => {
  const room = Math.min(useWindowDimensions().width, SIZE.column) - MARGINS;
  const {localPart} = splitEmail(email);
  const rest = email.slice(localPart.length);
  const fit = (text, largest) => {
    const fitting = Math.floor(room / (text.length * GLYPH_WIDTH));
    const fontSize = Math.max(SMALLEST, Math.min(largest, fitting));
    return {fontSize, lineHeight: Math.round(fontSize * 1.3)};
  };
  return (
    <View accessible testID="address">
      <Txt font="monoBold" style={fit(localPart, 30)}>
        {localPart}
      </Txt>
      <Txt font="mono" tone="accent" style={fit(rest, 18)}>
        {rest}
      </Txt>
    </View>
  );
};

export default memo(AddressText);
