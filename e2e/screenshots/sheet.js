import {readFile} from 'node:fs/promises';
import escapeHtml from 'escape-html';

const FONT = new URL('../../assets/fonts/Inter-SemiBold.ttf', import.meta.url);

const dataUrl = (type, bytes) =>
  `data:${type};base64,${bytes.toString('base64')}`;

const style = async ({columns, width}) => `<style>
  @font-face {font-family: Inter; src: url(${dataUrl('font/ttf', await readFile(FONT))})}
  body {
    display: inline-grid; grid-template-columns: repeat(${columns}, ${width}px);
    gap: 24px; margin: 0; padding: 28px; background: #d9dfdf; color: #34403f;
    font: 16px Inter; text-align: center;
  }
  figure {margin: 0}
  img {display: block; width: 100%; margin-bottom: 12px; border-radius: 28px}
</style>`;

const figure = ({name, picture}) =>
  `<figure><img src="${dataUrl('image/png', picture)}">${escapeHtml(name)}</figure>`;

/** Lays `shots`, each `{name, picture}`, side by side in one picture. */
export const drawSheet = async (browser, {path, shots, ...grid}) => {
  const page = await browser.newPage({deviceScaleFactor: grid.pixelRatio});
  await page.setContent(
    `<!doctype html>${await style(grid)}${shots.map(figure).join('')}`,
  );
  await page.locator('body').screenshot({path});
  await page.close();
};
