import {memo} from 'react';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../Theme';

const Dot = ({tone = 'accent'}) => (
  <Svg width={8} height={8} aria-hidden>
    <Circle cx={4} cy={4} r={4} fill={useTheme()[tone]} />
  </Svg>
);

export default memo(Dot);
