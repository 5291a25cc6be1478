import {memo, useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {useMotion, useTheme} from '../Theme';
import {layout, RADIUS} from '../Tokens';

const RIPPLE = {
  toValue: 1,
  duration: 2800,
  easing: Easing.out(Easing.quad),
  useNativeDriver: true,
};

/** A soft disc behind a picture, in a ring that can ripple outwards. */
const Halo = ({size, ripples, children}) => {
  const {accent, accentSoft, border} = useTheme();
  const moves = useMotion() && ripples;
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (moves) {
      const loop = Animated.loop(Animated.timing(phase, RIPPLE));
      loop.start();
      return loop.stop;
    }
  }, [moves, phase]);
  const between = (...outputRange) =>
    phase.interpolate({inputRange: [0, 1], outputRange});
  const ripple = {
    borderColor: accent,
    opacity: between(0.6, 0),
    transform: [{scale: between(0.7, 1)}],
  };
  return (
    <View style={[layout.center, {width: size, height: size}]}>
      <View
        style={[StyleSheet.absoluteFill, styles.ring, {borderColor: border}]}
      />
      {moves && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ripple]} />
      )}
      <View style={[layout.center, styles.disc, {backgroundColor: accentSoft}]}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {borderRadius: RADIUS.round, borderWidth: 1},
  disc: {width: '70%', height: '70%', borderRadius: RADIUS.round},
});

export default memo(Halo);
