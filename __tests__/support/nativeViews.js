import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import {AccessibilityInfo, NativeModules} from 'react-native';

NativeModules.RNCSafeAreaContext = {
  getConstants: () => ({
    initialWindowMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
  }),
};

AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
