import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../Theme';
import {layout, RADIUS} from '../Tokens';
import Icon from './Icon';

const IconTile = ({icon}) => (
  <View
    style={[
      layout.center,
      styles.tile,
      {backgroundColor: useTheme().accentSoft},
    ]}>
    <Icon name={icon} size={18} tone="accent" />
  </View>
);

const styles = StyleSheet.create({
  tile: {width: 32, height: 32, borderRadius: RADIUS.tile},
});

export default memo(IconTile);
