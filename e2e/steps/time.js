/** Restarts the app on a clock that runs as usual, until `skip` moves it. */
export const takeOverClock = async user => {
  await user.address();
  await user.page.clock.install();
  await user.restart();
};

export const skip = (user, ms) => user.page.clock.fastForward(ms);

/** Moves the server's clock from the panel, by `+1 day`, `+8 days` or `+31 days`. */
export const moveServerClock = (user, step) =>
  Promise.all([
    user.page.waitForResponse('**/dev/clock'),
    user.pressOnPanel('Server clock', step),
  ]);
