import {memo} from 'react';
import {View} from 'react-native';
import * as icons from '../Icons';
import {useTheme} from '../Theme';
import {useRoom} from './useRoom';

// As far as the tiles and targets around an icon have room.
const MAX_SCALE = 1.3;

const Icon = ({name, size = 20, tone = 'text'}) => {
  const Shape = icons[name];
  const scale = Math.min(Math.max(1, useRoom().textScale), MAX_SCALE);
  return (
    <View aria-hidden>
      <Shape size={size * scale} color={useTheme()[tone]} />
    </View>
  );
};

export default memo(Icon);
