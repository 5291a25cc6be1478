import {phone} from '../phone/state.js';
import {BACKGROUND_CHECK_SECONDS} from '../phone/timing.js';

let definedTask;

export const backgroundCheck = {
  define: async task => {
    definedTask = task;
  },
  start: async () => phone.checksInBackground.set(true),
  stop: async () => phone.checksInBackground.set(false),
};

/** Plays the system's scheduler for as long as the page lives. */
export const runBackgroundChecks = async () => {
  try {
    if (phone.checksInBackground.get() && phone.connected.get()) {
      await definedTask();
    }
  } finally {
    setTimeout(runBackgroundChecks, BACKGROUND_CHECK_SECONDS * 1000);
  }
};
