import {memo} from 'react';
import {View} from 'react-native';
import * as icons from '../Icons';
import {useTheme} from '../Theme';

const Icon = ({name, size = 20, tone = 'text'}) => {
  const Shape = icons[name];
  return (
    <View aria-hidden>
      <Shape size={size} color={useTheme()[tone]} />
    </View>
  );
};

export default memo(Icon);
