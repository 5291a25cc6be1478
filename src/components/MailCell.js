import {memo, useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useMotion} from '../Theme';
import Card from './Card';
import MailRow from './MailRow';

const JUST_ARRIVED_MS = 3000;

/** A row's slice of the list's card. One that has just arrived eases in. */
const MailCell = ({message, isFirst, isLast, actions}) => {
  const moves = useMotion();
  const [shown] = useState(() => {
    const age = Math.abs(Date.now() - Date.parse(message.received_at));
    return moves && age < JUST_ARRIVED_MS && new Animated.Value(0);
  });
  useEffect(() => {
    if (shown) {
      Animated.timing(shown, {
        toValue: 1,
        duration: 220,
        useNativeDriver: true,
      }).start();
    }
  }, [shown]);
  const between = (...outputRange) =>
    shown.interpolate({inputRange: [0, 1], outputRange});
  return (
    <Card style={[!isFirst && styles.joinsAbove, !isLast && styles.joinsBelow]}>
      <Animated.View
        style={
          shown && {
            opacity: between(0.3, 1),
            transform: [{translateY: between(-12, 0)}],
          }
        }>
        <MailRow message={message} {...actions} />
      </Animated.View>
    </Card>
  );
};

const styles = StyleSheet.create({
  joinsAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinsBelow: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});

export default memo(MailCell);
