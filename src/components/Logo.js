import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../Theme';

const Logo = ({size}) => {
  const {accent, onAccent} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M24 3C31 12 40 20 40 29a16 16 0 0 1-32 0C8 20 17 12 24 3Z"
        fill={accent}
      />
      <Path
        d="M15.5 26.5 24 33l8.5-6.5"
        fill="none"
        stroke={onAccent}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default memo(Logo);
