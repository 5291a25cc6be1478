import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

// iOS rejects with this code when the user has Background App Refresh off.
const REFRESH_IS_OFF = 'configure';

let check;

const finish = taskId => BackgroundFetch.finish(taskId);

const run = async taskId => {
  try {
    await check();
  } finally {
    finish(taskId);
  }
};

const start = () =>
  BackgroundFetch.configure(SCHEDULE, run, finish).catch(error => {
    if (error.code !== REFRESH_IS_OFF) {
      throw error;
    }
  });

const stop = () => BackgroundFetch.stop();

const define = async task => {
  check = task;
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  // iOS has no headless task. It holds the run that woke the app until `start`,
  // and there is no screen to call that.
  if (Platform.OS === 'ios' && AppState.currentState === 'background') {
    await start();
  }
};

export const backgroundCheck = {define, start, stop};
