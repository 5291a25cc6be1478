import {memo} from 'react';
import {StyleSheet} from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

const SWEEP_MS = 1200;

// The library sizes its shimmer with this, which React Native has removed.
StyleSheet.absoluteFillObject = StyleSheet.absoluteFill;

const Skeleton = ({color, highlight, animated, children}) => (
  <SkeletonPlaceholder
    backgroundColor={color}
    highlightColor={highlight}
    speed={animated ? SWEEP_MS : 0}>
    {children}
  </SkeletonPlaceholder>
);

export default memo(Skeleton);
