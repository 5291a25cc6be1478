import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS, SIZE} from '../Tokens';
import Txt from './Txt';

const Avatar = ({name}) => {
  const [initial = ''] = name.replace(/^[\s"'([<*]+/, '');
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        styles.disc,
        {backgroundColor: useTheme().accentSoft},
      ]}>
      <Txt font="semibold" tone="accent" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {width: SIZE.avatar, height: SIZE.avatar, borderRadius: RADIUS.round},
});

export default memo(Avatar);
