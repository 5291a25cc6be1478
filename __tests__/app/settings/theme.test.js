import {
  DeviceEventEmitter,
  NativeModules,
  Platform,
  StatusBar,
} from 'react-native';
import {screen} from '@testing-library/react-native/pure';
import {PALETTES} from '../../../src/Palettes';
import {startApp} from '../../support/app';
import {never} from '../../support/faults';
import {phone} from '../../support/phone';
import {settle} from '../../support/time';
import {tap} from '../../support/user';

jest.unmock('react-native/Libraries/Utilities/useColorScheme');

const report = colorScheme =>
  DeviceEventEmitter.emit('appearanceChanged', {colorScheme});

NativeModules.Appearance = {
  getColorScheme: () => 'light',
  setColorScheme: jest.fn(async scheme =>
    report(scheme === 'dark' ? 'dark' : 'light'),
  ),
  addListener: () => {},
  removeListeners: () => {},
};

const turnPhone = colorScheme => settle(() => report(colorScheme));

const expectPalette = ({text}) =>
  expect(screen.getAllByRole('heading')[0]).toHaveStyle({color: text});

afterEach(() => {
  Platform.OS = 'ios';
});

test('one of eight themes applies at once, to the system’s own parts too', async () => {
  await startApp();
  await tap('More', 'Theme');
  expect(screen.getAllByRole('radio')).toHaveLength(8);
  await tap('Grape');
  expectPalette(PALETTES.grape);
  expect(NativeModules.Appearance.setColorScheme).toHaveBeenLastCalledWith(
    'dark',
  );
  await tap('System');
  expectPalette(PALETTES.light);
});

test('the next launch draws nothing before it draws the chosen theme', async () => {
  await startApp();
  await tap('More', 'Theme', 'Ocean');
  phone.storage.getMany.mockImplementationOnce(never);
  await startApp();
  expect(screen.toJSON()).toBeNull();

  phone.services.secrets.read.mockImplementationOnce(never);
  await startApp();
  expectPalette(PALETTES.ocean);
});

test.each([
  ['Grape', 'light-content'],
  ['Rose', 'dark-content'],
])(
  'on Android, the %s theme sets the status bar to %s',
  async (theme, expectedStyle) => {
    Platform.OS = 'android';
    await startApp();
    await tap('More', 'Theme', theme);
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      expectedStyle,
    );
  },
);

test('on iOS, the view controller owns the status bar', async () => {
  await startApp();
  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});

test('System follows the phone live', async () => {
  await startApp();
  await turnPhone('dark');
  expectPalette(PALETTES.dark);
  await turnPhone('light');
  expectPalette(PALETTES.light);
});
