import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';
import {TOAST_MS} from '../Config';
import {describeFailure} from '../Format';

export const useToast = create(() => ({toast: null}));

let timer;

export const hideToast = () => {
  clearTimeout(timer);
  useToast.setState({toast: null});
};

/** `action` is `{label, onPress}`. */
export const showToast = (text, {icon = 'circleCheck', action} = {}) => {
  const isRoutine = icon === 'circleCheck' && !action;
  clearTimeout(timer);
  timer = setTimeout(hideToast, isRoutine ? TOAST_MS.short : TOAST_MS.long);
  useToast.setState({toast: {text, icon, action}});
  AccessibilityInfo.announceForAccessibility(text);
};

export const showFailure = failure =>
  showToast(describeFailure(failure), {icon: 'circleAlert'});
