import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_TIMEOUT_MS} from '../Config';

/** Covers its siblings just after mount, so that the second tap of a double tap presses none. */
const DoubleTapBlocker = () => {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  // View flattening would remove a collapsable view that draws nothing.
  return (
    isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
};

export default memo(DoubleTapBlocker);
