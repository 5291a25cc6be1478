import {walk} from './walk.js';

/** A `{name, picture}` for each scene of the tour. */
export const shoot = async (stack, tour, look) => {
  const shots = [];
  const visit = async (name, page) =>
    shots.push({name, picture: await page.screenshot()});
  await walk(stack, {tour, look, visit});
  return shots;
};
