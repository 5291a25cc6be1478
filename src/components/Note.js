import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, TYPE} from '../Tokens';
import Icon from './Icon';
import Txt from './Txt';
import {useRoom} from './useRoom';

/** A small line of text behind an icon. */
const Note = ({icon, iconSize = 15, text, tone = 'muted', font}) => {
  const firstLine = {height: TYPE.secondary.lineHeight * useRoom().textScale};
  return (
    <View style={styles.note}>
      <View style={[layout.center, firstLine]}>
        <Icon name={icon} size={iconSize} tone={tone} />
      </View>
      <Txt size="secondary" tone={tone} font={font} style={layout.shrink}>
        {text}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: 6, maxWidth: '100%'},
});

export default memo(Note);
