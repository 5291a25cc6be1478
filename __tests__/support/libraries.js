import './nativeViews';

// These hold nothing of the app's, so a restart need not load them again.
const KEPT = [
  'react',
  'react/jsx-runtime',
  'react-native',
  '@dewpost/rules',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  'axios',
  'i18next',
  'intl-pluralrules',
  'react-i18next',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-safe-area-context',
  'react-native-svg',
  '../../src/Icons',
];

KEPT.forEach(name => {
  const library = require(name);
  jest.doMock(name, () => library);
});

// React Native loads a member on each use, which would give a restart its own.
const ReactNative = require('react-native');
['AppRegistry', 'AppState', 'Easing', 'Platform', 'StyleSheet'].forEach(name =>
  Object.defineProperty(ReactNative, name, {value: ReactNative[name]}),
);
