import {act} from '@testing-library/react-native/pure';
import {carryNext, wake} from './wire';

// A store, a query and an effect can each put off their part by one turn.
const QUIET_TURNS = 3;
const STEP_MS = 250;

const turn = async ms => {
  let carried;
  await act(async () => {
    carried = await carryNext();
    await jest.advanceTimersByTimeAsync(ms);
  });
  return carried;
};

const runUntilIdle = async () => {
  for (let quiet = 0, turns = 0; quiet < QUIET_TURNS; turns += 1) {
    if (turns > 200) {
      throw new Error('The app does not stop calling the server');
    }
    quiet = (await turn(1)) ? 0 : quiet + 1;
  }
};

/** Lets the app do all that follows from `event` with no time passing. */
export const settle = async event => {
  await act(async () => {
    event?.();
  });
  wake();
  await runUntilIdle();
};

/** Moves the phone's clock. */
export const pass = async seconds => {
  const end = Date.now() + seconds * 1000;
  while (Date.now() < end) {
    if (await turn(STEP_MS)) {
      await runUntilIdle();
    }
  }
  await runUntilIdle();
};
