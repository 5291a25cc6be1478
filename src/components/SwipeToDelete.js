import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useMotion, useTheme} from '../Theme';
import {layout} from '../Tokens';
import Icon from './Icon';
import Tap from './Tap';

const BUTTON_WIDTH = 84;
const DELETE_DISTANCE = 170;

/** A short swipe uncovers Delete, and a long one deletes. */
const SwipeToDelete = ({onDelete, children}) => {
  const {t} = useTranslation();
  const {danger, surface} = useTheme();
  const duration = useMotion() ? 160 : 0;
  const [shift] = useState(() => new Animated.Value(0));
  const [rest, setRest] = useState(0);
  const [uncovered, setUncovered] = useState(false);

  const settleAt = toValue => {
    setRest(toValue);
    Animated.timing(shift, {toValue, duration, useNativeDriver: true}).start(
      ({finished}) => finished && setUncovered(toValue !== 0),
    );
  };
  const pan = usePanGesture({
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onActivate: () => setUncovered(true),
    onUpdate: ({translationX}) =>
      shift.setValue(Math.min(0, rest + translationX)),
    onDeactivate: ({translationX, canceled}) => {
      const distance = canceled ? 0 : -(rest + translationX);
      if (distance > DELETE_DISTANCE) {
        onDelete();
      } else {
        settleAt(distance > BUTTON_WIDTH / 2 ? -BUTTON_WIDTH : 0);
      }
    },
  });

  return (
    <View>
      {uncovered && (
        <View style={[StyleSheet.absoluteFill, {backgroundColor: danger}]}>
          <Tap
            label={t('action.delete')}
            onPress={onDelete}
            style={[layout.center, styles.button]}>
            <Icon name="trash" size={22} tone="surface" />
          </Tap>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={{backgroundColor: surface, transform: [{translateX: shift}]}}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  button: {flex: 1, width: BUTTON_WIDTH, alignSelf: 'flex-end'},
});

export default memo(SwipeToDelete);
