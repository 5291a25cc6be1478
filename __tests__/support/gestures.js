import './libraries';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {settle} from './time';

const gestureAround = element =>
  element.props.gesture ?? gestureAround(element.parent);

export const swipeLeft = (element, distance) =>
  settle(() =>
    fireGestureHandler(gestureAround(element), [
      {translationX: 0},
      {translationX: -distance},
    ]),
  );
