import {PHONE} from '../support/phone.js';

const PALETTES = ['light', 'dark', 'black', 'ocean', 'forest', 'rose', 'grape'];

const USUAL = {
  theme: 'light',
  locale: 'en-US',
  viewport: PHONE,
  insets: {top: 47, bottom: 34},
  keyboard: 336,
  textScale: 1,
};
const SMALLEST = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
  keyboard: 253,
};
const SMALL = {
  viewport: {width: 360, height: 740},
  insets: {top: 24, bottom: 24},
  keyboard: 290,
};
const TABLET = {
  viewport: {width: 820, height: 1180},
  insets: {top: 24, bottom: 20},
};

/** Each way in which the app is looked at. `keyboard` is that keyboard's height. */
export const LOOKS = {
  ...Object.fromEntries(PALETTES.map(theme => [theme, {...USUAL, theme}])),
  german: {...USUAL, ...SMALLEST, locale: 'de-DE'},
  french: {...USUAL, ...SMALL, locale: 'fr-FR', theme: 'rose'},
  spanish: {...USUAL, ...SMALL, locale: 'es-MX', theme: 'ocean'},
  tablet: {...USUAL, ...TABLET},
  'large-text': {...USUAL, textScale: 2},
};
