import './libraries';
import {AppRegistry} from 'react-native';
import {cleanupAsync, renderAsync} from '@testing-library/react-native/pure';
import {mockSystem} from '../native/mocks/system';
import {never} from './faults';
import {phone, resetPhone} from './phone';
import {settle} from './time';
import {dropOpenCalls} from './wire';

const register = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue();

let run;

/** A run that has died must not store what it does as it unmounts. */
const whileAlive = (owner, methods) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args) => (run === owner ? method(...args) : never()),
    ]),
  );

/** Ends the app with no warning, as the system does. */
export const killApp = async () => {
  run = undefined;
  dropOpenCalls();
  await cleanupAsync();
  phone.events.removeAllListeners();
  jest.clearAllTimers();
};

/** Loads the app's modules afresh and mounts no screen, as a headless task does. */
export const loadApp = async (appState = 'background') => {
  await killApp();
  run = mockSystem(require('react-native'));
  await run.moveAppTo(appState);
  jest.doMock('@react-native-async-storage/async-storage', () =>
    whileAlive(run, phone.storage),
  );
  jest.isolateModules(() =>
    require('../../src/Launch').launch({
      ...phone.services,
      secrets: whileAlive(run, phone.services.secrets),
    }),
  );
};

export const mountApp = async () => {
  const [, getApp] = register.mock.lastCall;
  const App = getApp();
  await renderAsync(<App />);
  await settle();
};

/** A cold start, over whatever the phone has stored. */
export const startApp = async (appState = 'active') => {
  await loadApp(appState);
  await mountApp();
};

export const leaveApp = () => settle(() => run.moveAppTo('background'));

export const returnToApp = () => settle(() => run.moveAppTo('active'));

export const runBackgroundCheck = async () => {
  const ended = jest.fn();
  await settle(() => phone.backgroundTask().then(ended));
  expect(ended).toHaveBeenCalled();
};

beforeEach(resetPhone);
afterEach(killApp);
