import {randomBytes} from 'node:crypto';
import {mockFileSystem} from './fileSystem';
import {mockSecureStorage} from './secureStorage';
import {mockShareSheet} from './shareSheet';
import {mockSystem} from './system';
import {mockTray} from './tray';

// Libraries load inside the tests, where compiling them counts as test time.
jest.setTimeout(120_000);

export const PLATFORMS = ['android', 'ios'];

/**
 * Mocks the native half of each library behind src/native/, so that its own
 * JavaScript still runs. Libraries read the platform as they load: call this
 * first, then `require` them.
 */
export const mockPhone = os => {
  const ReactNative = require('react-native');
  ReactNative.Platform.OS = os;
  ReactNative.Platform.select = choices =>
    choices[[os, 'native', 'default'].find(key => key in choices)];

  const system = mockSystem(ReactNative);
  const storage = mockSecureStorage(os);
  const disk = mockFileSystem();
  const sheet = mockShareSheet(disk);
  const tray = mockTray(os, system);

  const native = {
    NotifeeApiModule: tray.native,
    ReactNativeFs: disk.native,
    RNBackgroundFetch: {
      ...system.emitterMethods,
      configure: jest.fn(async () => 2),
      stop: jest.fn(async () => true),
      finish: jest.fn(),
    },
    RNCClipboard: {...system.emitterMethods, setString: jest.fn()},
    RNCNetInfo: {
      ...system.emitterMethods,
      configure: () => {},
      getCurrentState: jest.fn(async () => ({isConnected: true})),
    },
    RNCWebViewModule: {shouldStartLoadWithLockIdentifier: jest.fn()},
    RNEncryptedStorage: storage.native,
    RNGetRandomValues: {
      getRandomBase64: jest.fn(count => randomBytes(count).toString('base64')),
    },
    RNLocalize: {getLocales: jest.fn(() => [{languageTag: 'en-US'}])},
    RNShare: sheet.native,
  };
  Object.assign(ReactNative.NativeModules, native);

  return {system, storage, disk, sheet, tray, native};
};

/** A phone on which no module has loaded yet, as at a cold start. */
export const freshPhone = os => {
  jest.resetModules();
  return mockPhone(os);
};

/** Lets every promise that is ready run to its end. */
export const settle = () => new Promise(setImmediate);
