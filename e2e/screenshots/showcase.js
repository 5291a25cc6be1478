import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {LOOKS} from './looks.js';
import {drawSheet} from './sheet.js';
import {shoot} from './shoot.js';
import {PREVIEW, STRIPS} from './showcaseScenes.js';

const SHARP = {pixelRatio: 1.5};
// A picture has no status bar or home bar to keep clear of.
const FRAMED = {...SHARP, insets: {top: 16, bottom: 8}};

/** Draws the pictures that the README shows. */
export const captureShowcase = async (stack, folder) => {
  for (const [file, phones] of Object.entries(STRIPS)) {
    const shots = await Promise.all(
      phones.map(({name, theme, reach}) =>
        shoot(stack, {scenes: {[name]: reach}}, {...LOOKS[theme], ...FRAMED}),
      ),
    );
    await drawSheet(stack.browser, {
      path: path.join(folder, file),
      shots: shots.flat(),
      columns: phones.length,
      width: LOOKS.light.viewport.width,
      ...SHARP,
    });
  }
  const [{picture}] = await shoot(stack, PREVIEW, {
    ...LOOKS.light,
    insets: null,
  });
  await writeFile(path.join(folder, 'preview.png'), picture);
};
