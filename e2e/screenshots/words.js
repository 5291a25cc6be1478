import {readFileSync} from 'node:fs';

const LOCALES = new URL('../../src/locales/', import.meta.url);

const patternOf = text =>
  text
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/\{\{.+?\}\}/g, '.+')
    .replace(/\s/g, '\\s');

/** Turns a locale key into a pattern for whatever starts with its text. */
export const wordsIn = locale => {
  const file = new URL(`${locale.split('-')[0]}.json`, LOCALES);
  const strings = JSON.parse(readFileSync(file));
  const textOf = key => key.split('.').reduce((at, name) => at[name], strings);
  return key =>
    key instanceof RegExp ? key : new RegExp(`^${patternOf(textOf(key))}`);
};
