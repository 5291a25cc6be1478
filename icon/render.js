// Makes every icon and launch picture from logo.svg: node icon/render.js
import {writeFile} from 'node:fs/promises';
import {launchChromium} from '../e2e/support/chromium.js';
import {markPage, vectorDrawable} from './mark.js';

const ANDROID = new URL('../android/app/src/main/res/', import.meta.url);
const IOS = new URL('../ios/Dewpost/Images.xcassets/', import.meta.url);

const TEAL = '#00756A';
const MINT = '#4FD8C4';
const WHITE = '#FFFFFF';
const ICON = {color: WHITE, ground: TEAL, margin: 9};

const VECTORS = {
  ic_launcher_foreground: {size: 108, mark: 54, color: WHITE},
  ic_notification: {size: 24, mark: 24, color: WHITE},
  launch_mark: {size: 288, mark: 96, color: '@color/accent'},
};

// Android 7 has no adaptive icons.
const LEGACY_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

const IOS_PICTURES = {
  'AppIcon.appiconset/light': {...ICON, size: 1024},
  'AppIcon.appiconset/dark': {...ICON, size: 1024, color: MINT, ground: 'none'},
  'AppIcon.appiconset/tinted': {...ICON, size: 1024, ground: 'black'},
  'LaunchMark.imageset/light@2x': {size: 192, color: TEAL},
  'LaunchMark.imageset/light@3x': {size: 288, color: TEAL},
  'LaunchMark.imageset/dark@2x': {size: 192, color: MINT},
  'LaunchMark.imageset/dark@3x': {size: 288, color: MINT},
};

const browser = await launchChromium();
const page = await browser.newPage();

const writePng = async (file, {size, ...look}) => {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(markPage(look));
  await writeFile(file, await page.screenshot({omitBackground: true}));
};

for (const [name, look] of Object.entries(VECTORS)) {
  await writeFile(
    new URL(`drawable/${name}.xml`, ANDROID),
    vectorDrawable(look),
  );
}
for (const [density, size] of Object.entries(LEGACY_SIZES)) {
  const file = new URL(`mipmap-${density}/ic_launcher.png`, ANDROID);
  await writePng(file, {...ICON, size, radius: 50});
}
for (const [name, look] of Object.entries(IOS_PICTURES)) {
  await writePng(new URL(`${name}.png`, IOS), look);
}
await browser.close();
