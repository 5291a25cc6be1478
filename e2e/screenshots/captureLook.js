import {mkdir, rm, writeFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {drawSheet} from './sheet.js';
import {shoot} from './shoot.js';
import {TOURS} from './tours/index.js';

const COLUMNS = 5;
const PER_SHEET = 2 * COLUMNS;

/** Fills `folder` with a picture of each scene, and `sheets/` with ten at a time. */
export const captureLook = async (stack, look, folder) => {
  await rm(folder, {recursive: true, force: true});
  await mkdir(folder, {recursive: true});

  const captureTour = async ([title, tour]) => {
    const shots = await shoot(stack, tour, look);
    for (const {name, picture} of shots) {
      await writeFile(path.join(folder, `${name}.png`), picture);
    }
    for (let number = 1; shots.length > 0; number++) {
      await drawSheet(stack.browser, {
        path: path.join(folder, 'sheets', `${title}-${number}.png`),
        shots: shots.splice(0, PER_SHEET),
        columns: COLUMNS,
        width: look.viewport.width,
      });
    }
  };

  const waiting = Object.entries(TOURS);
  const failures = [];
  const work = async () => {
    while (waiting.length > 0) {
      await captureTour(waiting.shift()).catch(error => failures.push(error));
    }
  };
  await Promise.all(Array.from({length: availableParallelism()}, work));
  if (failures.length > 0) {
    throw new AggregateError(failures, 'Some scenes were not captured.');
  }
};
