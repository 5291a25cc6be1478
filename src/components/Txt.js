import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../Theme';
import {FONT, MAX_TEXT_SCALE, TYPE} from '../Tokens';

const Txt = ({
  size = 'body',
  tone = 'text',
  font,
  centered,
  style,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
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
