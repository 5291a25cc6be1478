import {memo, useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useMotion, useTheme} from '../Theme';
import {RADIUS} from '../Tokens';

const TRAVEL = 18;

// Drawn here because Android's thumb overhangs its track, and so vanishes in
// palettes whose thumb is as dark as the card.
const ToggleMark = ({on}) => {
  const {accent, onAccent, muted, background} = useTheme();
  const duration = useMotion() ? 140 : 0;
  const toValue = on ? TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    Animated.timing(translateX, {
      toValue,
      duration,
      useNativeDriver: true,
    }).start();
  }, [translateX, toValue, duration]);
  const [track, edge, thumb] = on
    ? [accent, accent, onAccent]
    : [background, muted, muted];
  return (
    <View style={[styles.track, {backgroundColor: track, borderColor: edge}]}>
      <Animated.View
        style={[
          styles.thumb,
          {backgroundColor: thumb, transform: [{translateX}]},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {width: 46, padding: 2, borderWidth: 2, borderRadius: RADIUS.round},
  thumb: {width: 20, height: 20, borderRadius: RADIUS.round},
});

export default memo(ToggleMark);
