import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {layout, SIZE} from '../Tokens';
import Icon from './Icon';
import Spinner from './Spinner';
import Tap from './Tap';

const IconButton = ({icon, tone, size = 22, busy, ...props}) => (
  <Tap aria-busy={busy} style={[layout.center, styles.target]} {...props}>
    {busy ? <Spinner /> : <Icon name={icon} tone={tone} size={size} />}
  </Tap>
);

const styles = StyleSheet.create({
  target: {width: SIZE.target, height: SIZE.target},
});

export default memo(IconButton);
