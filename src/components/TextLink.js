import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {layout, SIZE, SPACE} from '../Tokens';
import Tap from './Tap';
import Txt from './Txt';

const TextLink = ({label, tone = 'accent', style, ...props}) => (
  <Tap style={[layout.center, styles.target, style]} {...props}>
    <Txt size="secondary" font="semibold" tone={tone}>
      {label}
    </Txt>
  </Tap>
);

const styles = StyleSheet.create({
  target: {
    minWidth: SIZE.target,
    maxWidth: '100%',
    minHeight: SIZE.target,
    paddingVertical: SPACE.sm,
  },
});

export default memo(TextLink);
