import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../Theme';
import {FONT, MAX_TEXT_SCALE, TYPE} from '../Tokens';

// Type that is large or wide to begin with grows less.
const MAX_SCALES = {title: 1.4, subtitle: 1.6, mono: 1.7};

const Txt = ({
  size = 'body',
  tone = 'text',
  font,
  centered,
  style,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={
      MAX_SCALES[size] ?? MAX_SCALES[font] ?? MAX_TEXT_SCALE
    }
    style={[
      TYPE[size],
      {color: useTheme()[tone]},
      font && {fontFamily: FONT[font]},
      centered && styles.centered,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({centered: {textAlign: 'center'}});

export default memo(Txt);
