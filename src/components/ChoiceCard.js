import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Card from './Card';
import Tap from './Tap';
import {useRoom} from './useRoom';

/** One of several cards to pick from: two to a line, or one with large text. */
const ChoiceCard = ({checked, onPress, style, children}) => (
  <Tap
    role="radio"
    aria-checked={checked}
    onPress={onPress}
    style={useRoom().textScale > 1.4 ? styles.whole : styles.half}>
    <Card edge={checked ? 'accent' : 'border'} style={[styles.card, style]}>
      {children}
    </Card>
  </Tap>
);

const styles = StyleSheet.create({
  half: {flexGrow: 1, flexBasis: '40%'},
  whole: {width: '100%'},
  card: {flexGrow: 1, borderWidth: 2},
});

export default memo(ChoiceCard);
