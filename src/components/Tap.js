import {memo} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** Whatever can be pressed. Inside a swipe, `as` is the gesture library's own. */
const Tap = ({
  as: Base = Pressable,
  label,
  disabled,
  onPress,
  style,
  ...props
}) => (
  <Base
    role="button"
    // The gesture library hands no aria-label on to the phone.
    accessibilityLabel={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && !props['aria-busy'] && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});

export default memo(Tap);
