import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {DOMParser} from '@xmldom/xmldom';

export const pathOf = (...parts) => resolve(__dirname, '../..', ...parts);

export const read = (...parts) => readFileSync(pathOf(...parts), 'utf8');

export const list = (folder, ending) =>
  readdirSync(pathOf(folder), {recursive: true})
    .filter(name => name.endsWith(ending))
    .sort();

/** Each `tag` element of an XML file, as its attributes and its `text`. */
export const elements = (file, tag) =>
  Array.from(
    new DOMParser()
      .parseFromString(read(file), 'text/xml')
      .getElementsByTagName(tag),
    ({attributes, textContent}) => ({
      ...Object.fromEntries(
        Array.from(attributes, ({localName, value}) => [localName, value]),
      ),
      text: textContent,
    }),
  );

export const APP_ID = /applicationId "(.+)"/.exec(
  read('android/app/build.gradle'),
)[1];

export const languages = () =>
  list('src/locales', '.json').map(name => name.replace('.json', ''));
