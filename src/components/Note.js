import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../Tokens';
import Icon from './Icon';
import Txt from './Txt';

/** A small line of text behind an icon. */
const Note = ({icon, text, tone = 'muted', font}) => (
  <View style={styles.note}>
    <View style={[layout.center, styles.icon]}>
      <Icon name={icon} size={15} tone={tone} />
    </View>
    <Txt size="secondary" tone={tone} font={font} style={layout.shrink}>
      {text}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: 6, maxWidth: '100%'},
  icon: {height: 20},
});

export default memo(Note);
